import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Services } from '@/services/services';
import { createRepository } from '@/services/storage/repository';
import { createPreferenceMiddleware } from './preferences';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkDependencies } from './storeTypes';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const dependencies: ThunkDependencies = {
    ...services,
    repository: createRepository(services.keyValueStore, services.fileStore),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPreferenceMiddleware(dependencies)),
  });
}
