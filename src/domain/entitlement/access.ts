/** The one access rule for tools, saves and exports. */
import { FREE_MEASUREMENT_LIMIT, FREE_MONTHLY_EXPORT_LIMIT } from '@/config/limits';
import type { HardwareRequirement, ToolDefinition } from '@/config/tools';
import type { CachedEntitlement } from './entitlement';

const DAY_MS = 24 * 60 * 60 * 1000;
const OFFLINE_VALIDITY_MS = 7 * DAY_MS;
const CLOCK_ROLLBACK_TOLERANCE_MS = DAY_MS;

/** `mesh` is LiDAR, `hits` is depth without a mesh, and `unknown` needs an AR session to tell. */
export type DepthSupport = 'mesh' | 'hits' | 'unknown' | 'none';

export type DeviceCapabilities = { hasAr: boolean; depth: DepthSupport; hasTorch: boolean };

export type ToolAccess = 'available' | 'locked' | 'unsupported' | 'hidden';

/** The time at which cached PRO access ends unless the store confirms it again. */
export function getVerificationDeadlineMs({ lastVerifiedAt }: CachedEntitlement): number {
  return lastVerifiedAt + OFFLINE_VALIDITY_MS;
}

/** `expiresAt` is ignored because a renewal cannot be observed offline. */
export function hasProAccess(entitlement: CachedEntitlement | null, nowMs: number): boolean {
  if (!entitlement?.isPro) return false;
  const earliestMs = entitlement.lastVerifiedAt - CLOCK_ROLLBACK_TOLERANCE_MS;
  return nowMs >= earliestMs && nowMs < getVerificationDeadlineMs(entitlement);
}

export function meetsRequirement(
  requirement: HardwareRequirement,
  { hasAr, depth, hasTorch }: DeviceCapabilities,
): boolean {
  switch (requirement) {
    case 'none':
      return true;
    case 'torch':
      return hasTorch;
    case 'ar':
      return hasAr;
    case 'depth':
      return hasAr && (depth === 'mesh' || depth === 'hits');
    case 'mesh':
      return hasAr && depth === 'mesh';
  }
}

export function getToolAccess(
  tool: ToolDefinition,
  capabilities: DeviceCapabilities,
  isPro: boolean,
): ToolAccess {
  if (!meetsRequirement(tool.requirement, capabilities))
    return tool.requirement === 'torch' ? 'hidden' : 'unsupported';
  return tool.isPro && !isPro ? 'locked' : 'available';
}

export function getRemainingSaveCount(savedCount: number, isPro: boolean): number {
  return isPro ? Infinity : Math.max(0, FREE_MEASUREMENT_LIMIT - savedCount);
}

export function getRemainingExportCount(monthExportCount: number, isPro: boolean): number {
  return isPro ? Infinity : Math.max(0, FREE_MONTHLY_EXPORT_LIMIT - monthExportCount);
}
