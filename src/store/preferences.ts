/** Reads the single-value records at launch, and writes each one whenever it changes. */
import type { Middleware } from '@reduxjs/toolkit';
import type * as v from 'valibot';
import { cachedEntitlementSchema } from '@/domain/entitlement/entitlement';
import { exportUsageSchema } from '@/domain/entitlement/exportUsage';
import { settingsSchema } from '@/domain/settings/settings';
import { parseRecord, serializeRecord } from '@/services/storage/recordFormat';
import { preferencesLoaded } from './preferenceActions';
import type { AppThunk, RootState, ThunkDependencies } from './storeTypes';
import { toastShown } from './toastSlice';

type Preference = { key: string; schema: v.GenericSchema; select: (state: RootState) => unknown };

const PREFERENCES: Preference[] = [
  { key: 'truespan/settings', schema: settingsSchema, select: (state) => state.settings },
  {
    key: 'truespan/entitlement',
    schema: cachedEntitlementSchema,
    select: (state) => state.entitlement.cached,
  },
  { key: 'truespan/export-usage', schema: exportUsageSchema, select: (state) => state.exportUsage },
];

export function loadPreferences(): AppThunk {
  return async (dispatch, _getState, { keyValueStore }) => {
    const [settings, entitlement, exportUsage] = await keyValueStore.getItems(
      PREFERENCES.map(({ key }) => key),
    );
    dispatch(
      preferencesLoaded({
        settings: parseRecord(settingsSchema, settings ?? ''),
        entitlement: parseRecord(cachedEntitlementSchema, entitlement ?? ''),
        exportUsage: parseRecord(exportUsageSchema, exportUsage ?? ''),
      }),
    );
  };
}

export function createPreferenceMiddleware({
  keyValueStore,
  repository,
}: ThunkDependencies): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    const previousState = store.getState();
    const result = next(action);
    if (preferencesLoaded.match(action)) return result;

    for (const { key, schema, select } of PREFERENCES) {
      const value = select(store.getState());
      if (value === select(previousState)) continue;
      repository
        .enqueueWrite(async () => keyValueStore.setItem(key, serializeRecord(schema, value)))
        .catch(() => {
          // The other values are written without a user action, and again on their next change.
          if (schema === settingsSchema)
            store.dispatch(toastShown({ message: 'Could not save your settings', isError: true }));
        });
    }
    return result;
  };
}
