import type { ReactElement } from 'react';
import { ArControlBar, createSnapControl, type ArControl } from '@/components/ar/ArControlBar';
import { isAtFirstCorner } from '@/domain/room/captureRoom';
import { useFrameValue } from '@/hooks/ar/useFrameValue';
import type { RoomCapture } from '@/hooks/room/useRoomCapture';
import type { WalkStage } from '@/hooks/room/useRoomWalk';

const MAIN_CONTROLS: Record<WalkStage, Pick<ArControl, 'label' | 'icon'>> = {
  placing: { label: 'Add corner', icon: 'add' },
  closing: { label: 'Close room', icon: 'checkmark' },
  closed: { label: 'Set ceiling', icon: 'tool:arrow-collapse-up' },
};

export function CaptureControls({ capture }: { capture: RoomCapture }): ReactElement {
  const { session, placement, stage } = capture;
  const wouldClose = useFrameValue(session.tracker, (frame) => {
    const corner = stage === 'placing' ? capture.getAimedCorner(frame) : null;
    return corner !== null && isAtFirstCorner(placement.points, corner);
  });
  const squaringControl: ArControl = {
    label: 'Square',
    icon: 'tool:angle-right',
    isOn: capture.isSquared,
    onPress: capture.toggleSquaring,
  };

  return (
    <ArControlBar
      placement={{ ...placement, undo: capture.undo }}
      mainControl={{
        ...MAIN_CONTROLS[wouldClose ? 'closing' : stage],
        isDisabled: !placement.canPlace,
        onPress: capture.pressMainButton,
      }}
      trailingControls={[createSnapControl(capture.aim), squaringControl]}
    />
  );
}
