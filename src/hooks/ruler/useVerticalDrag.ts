import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

type Options = {
  testId: string;
  /** Returns the position, in points, of what a touch at `touchY` moves. */
  onBegin: (touchY: number) => number;
  onMove: (y: number) => void;
};

/** A drag that moves something by the finger's travel, so the finger does not have to cover it. */
export function useVerticalDrag({ testId, onBegin, onMove }: Options): PanGesture {
  const [originY, setOriginY] = useState<number | null>(null);
  return Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ y }) => setOriginY(onBegin(y)))
    .onUpdate(({ translationY }) => {
      if (originY !== null) onMove(originY + translationY);
    })
    .onFinalize(() => setOriginY(null));
}
