import { createAction } from '@reduxjs/toolkit';
import type { CachedEntitlement } from '@/domain/entitlement/entitlement';
import type { ExportUsage } from '@/domain/entitlement/exportUsage';
import type { Settings } from '@/domain/settings/settings';

/** A value is null when it is missing or unreadable. */
export const preferencesLoaded = createAction<{
  settings: Settings | null;
  entitlement: CachedEntitlement | null;
  exportUsage: ExportUsage | null;
}>('preferences/loaded');
