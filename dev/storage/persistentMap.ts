/** Keeps the simulated stores across reloads. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { strFromU8, strToU8 } from 'fflate';
import * as indexedDb from 'idb-keyval';
import { Platform } from 'react-native';

type Backend = {
  readAll(): Promise<readonly (readonly [string, string | null])[]>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
};

// In a browser AsyncStorage is localStorage, whose 5 MB would not hold a 3D scan.
const BACKEND: Backend =
  Platform.OS === 'web'
    ? {
        readAll: () => indexedDb.entries<string, string>(),
        write: indexedDb.set,
        remove: indexedDb.del,
      }
    : {
        readAll: async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
        write: AsyncStorage.setItem,
        remove: AsyncStorage.removeItem,
      };

type Codec<Value> = { encode(value: Value): string; decode(text: string): Value };

export const TEXT_CODEC: Codec<string> = { encode: (text) => text, decode: (text) => text };

export const BYTES_CODEC: Codec<Uint8Array> = {
  encode: (bytes) => btoa(strFromU8(bytes, true)),
  decode: (text) => strToU8(atob(text), true),
};

/** A map whose changes to keys that start with `keyPrefix` are written through to the backend. */
export async function loadPersistentMap<Value>(
  keyPrefix: string,
  codec: Codec<Value>,
): Promise<Map<string, Value>> {
  const namespace = 'simulator/';

  class PersistentMap extends Map<string, Value> {
    restore(key: string, text: string): void {
      super.set(key, codec.decode(text));
    }

    set(key: string, value: Value): this {
      if (key.startsWith(keyPrefix)) void BACKEND.write(namespace + key, codec.encode(value));
      return super.set(key, value);
    }

    delete(key: string): boolean {
      void BACKEND.remove(namespace + key);
      return super.delete(key);
    }
  }

  const map = new PersistentMap();
  for (const [key, text] of await BACKEND.readAll()) {
    if (key.startsWith(namespace + keyPrefix) && text !== null)
      map.restore(key.slice(namespace.length), text);
  }
  return map;
}
