/** Restore compares `updatedAt`, so an edit must increase it even after a clock rollback. */
export function getNextUpdatedAt(record: { updatedAt: number }): number {
  return Math.max(Date.now(), record.updatedAt + 1);
}
