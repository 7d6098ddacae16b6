import { useImperativeHandle } from 'react';
import type { RoomViewProps } from '@dev/fakeArService';

// The start-of-image and end-of-image markers of a JPEG.
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Stands in for the drawn room where there is no GL. */
export function HeadlessRoomView({ ref }: RoomViewProps): null {
  useImperativeHandle(ref, () => ({ draw: () => undefined, captureJpeg: async () => EMPTY_JPEG }));
  return null;
}
