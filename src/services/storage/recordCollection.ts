/** Records of one kind, each under its own key, so a write never touches another record. */
import type * as v from 'valibot';
import type { KeyValueStore } from './keyValueStore';
import { parseRecord, serializeRecord } from './recordFormat';

// Bounds the parsing that runs between two storage calls, which keeps the UI responsive.
const READ_BATCH_SIZE = 100;

export type RecordCollection<Item> = {
  /** Unreadable values stay in storage and are reported by identifier. */
  readAll(): Promise<{ items: Item[]; unreadableIds: string[] }>;
  /** The stored text of `id`, whether or not it is readable, or null when there is none. */
  readText(id: string): Promise<string | null>;
  write(item: Item): Promise<void>;
  remove(id: string): Promise<void>;
};

export function createRecordCollection<Item extends { id: string }>(
  keyValueStore: KeyValueStore,
  keyPrefix: string,
  schema: v.GenericSchema<unknown, Item>,
): RecordCollection<Item> {
  return {
    async readAll() {
      const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const items: Item[] = [];
      const unreadableIds: string[] = [];
      for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
        const batchKeys = keys.slice(start, start + READ_BATCH_SIZE);
        const texts = await keyValueStore.getItems(batchKeys);
        texts.forEach((text, index) => {
          const id = batchKeys[index].slice(keyPrefix.length);
          const item = parseRecord(schema, text ?? '');
          if (item?.id === id) items.push(item);
          else unreadableIds.push(id);
        });
      }
      return { items, unreadableIds };
    },
    readText: async (id) => (await keyValueStore.getItems([keyPrefix + id]))[0],
    async write(item) {
      await keyValueStore.setItem(keyPrefix + item.id, serializeRecord(schema, item));
    },
    remove: (id) => keyValueStore.removeItem(keyPrefix + id),
  };
}
