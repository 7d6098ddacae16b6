import { crc32 } from 'node:zlib';
import * as fc from 'fast-check';
import { updateCrc32 } from '../crc32';

test('gives the standard check value', () => {
  expect(updateCrc32(0, new TextEncoder().encode('123456789'))).toBe(0xcbf43926);
});

test('agrees with zlib however the bytes are split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), fc.nat(200), (bytes, index) => {
      const checksum = updateCrc32(updateCrc32(0, bytes.subarray(0, index)), bytes.subarray(index));

      expect(checksum).toBe(crc32(bytes));
    }),
  );
});
