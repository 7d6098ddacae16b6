/**
 * The CRC-32 of ZIP files, four bytes per step. It dominates the time of a backup and a restore,
 * and without a JIT this is three times as fast as fflate's loop over single bytes.
 */

const POLYNOMIAL = 0xedb88320;

function shiftBits(value: number, bitCount: number): number {
  let result = value;
  for (let bitIndex = 0; bitIndex < bitCount; bitIndex++)
    result = result & 1 ? (result >>> 1) ^ POLYNOMIAL : result >>> 1;
  return result;
}

/** `shiftBits` of every 16-bit value. It is linear, so a value's entry is the XOR of its bits' entries. */
function createShiftTable(bitCount: number): Int32Array {
  const table = new Int32Array(0x10000);
  for (let bit = 1; bit < table.length; bit *= 2) {
    const shiftedBit = shiftBits(bit, bitCount);
    for (let lowerBits = 0; lowerBits < bit; lowerBits++)
      table[bit + lowerBits] = shiftedBit ^ table[lowerBits];
  }
  return table;
}

let shiftTables: [lowHalf: Int32Array, highHalf: Int32Array] | undefined;

/** Extends `checksum`, which starts at 0, with `bytes`. Assumes a little-endian processor. */
export function updateCrc32(checksum: number, bytes: Uint8Array): number {
  shiftTables ??= [createShiftTable(32), createShiftTable(16)];
  const [lowHalf, highHalf] = shiftTables;
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = Math.floor(bytes.length / 4);
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, wordCount);

  let state = ~checksum;
  for (let wordIndex = 0; wordIndex < wordCount; wordIndex++) {
    state ^= words[wordIndex];
    state = lowHalf[state & 0xffff] ^ highHalf[state >>> 16];
  }
  for (const byte of bytes.subarray(wordCount * 4)) state = shiftBits(state ^ byte, 8);
  return ~state >>> 0;
}
