import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValueStore } from '../keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('returns values in the order of the keys, with null for a missing key', async () => {
  await keyValueStore.setItem('a', '1');
  await keyValueStore.setItem('b', '2');

  expect(await keyValueStore.getItems(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
});

test('returns every value when the keys span several batches', async () => {
  const keys = Array.from({ length: 601 }, (_, index) => `key${index}`);
  await AsyncStorage.multiSet(keys.map((key) => [key, key]));

  expect(await keyValueStore.getItems(keys)).toEqual(keys);
});

test('no longer lists a removed key', async () => {
  await keyValueStore.setItem('a', '1');
  await keyValueStore.setItem('b', '2');

  await keyValueStore.removeItem('a');

  expect(await keyValueStore.getAllKeys()).toEqual(['b']);
});

test('rejects when the read fails, instead of reporting missing keys', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  await expect(keyValueStore.getItems(['a'])).rejects.toThrow('CursorWindow');
});
