/** Builds the text of a large model file as UTF-8, one chunk at a time. */
import { strToU8 } from 'fflate';
import type { CooperativeTask } from './cooperativeTask';

/** A tenth of a millimetre for positions in metres. */
const DECIMAL_SCALE = 10_000;

export function formatCoordinate(value: number): string {
  return String(Math.round(value * DECIMAL_SCALE) / DECIMAL_SCALE);
}

export class ModelText {
  private readonly chunks: Uint8Array[] = [];

  append(text: string): void {
    this.chunks.push(strToU8(text));
  }

  /** Appends `formatTriple` of each three consecutive `values`, joined by `separator`. */
  appendTriples(
    values: Float32Array | Uint32Array,
    formatTriple: (a: number, b: number, c: number) => string,
    separator: string,
    task: CooperativeTask,
  ): Promise<void> {
    return task.runChunks(values.length / 3, (startIndex, endIndex) => {
      const items = startIndex === 0 ? [] : [''];
      for (let offset = startIndex * 3; offset < endIndex * 3; offset += 3)
        items.push(formatTriple(values[offset], values[offset + 1], values[offset + 2]));
      this.append(items.join(separator));
    });
  }

  toBytes(): Uint8Array {
    const bytes = new Uint8Array(this.chunks.reduce((sum, chunk) => sum + chunk.length, 0));
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }
}
