export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  /** Resolves with the values in the order of `keys`, and null for a missing key. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
