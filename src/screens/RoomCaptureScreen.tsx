import type { ReactElement } from 'react';
import { ArScreenFrame } from '@/components/ar/ArScreenFrame';
import { LengthStrip } from '@/components/ar/LengthStrip';
import { CaptureControls } from '@/components/room/CaptureControls';
import { CaptureMap } from '@/components/room/CaptureMap';
import { CaptureReadout } from '@/components/room/CaptureReadout';
import { LeaveConfirmation } from '@/components/save/LeaveConfirmation';
import { useRoomCapture } from '@/hooks/room/useRoomCapture';

export function RoomCaptureScreen(): ReactElement {
  const capture = useRoomCapture();
  const { placement, wallLengthsMm, draft } = capture;

  return (
    <>
      <ArScreenFrame
        title="Room plan"
        session={capture.session}
        placement={placement}
        aim={capture.stage === 'closed' ? undefined : capture.aim}
        instruction={capture.instruction}
        warning={capture.warning}
        buildScene={capture.buildScene}
        floatingContent={<CaptureMap capture={capture} />}
        panel={
          <>
            <CaptureReadout capture={capture} />
            {wallLengthsMm.length > 0 && <LengthStrip noun="Wall" lengthsMm={wallLengthsMm} />}
          </>
        }
        controls={<CaptureControls capture={capture} />}
      />
      <LeaveConfirmation
        hasUnsavedWork={placement.points.length > 0 && !draft.isHandedOver}
        canKeepDraft={draft.isStored}
        onDiscard={draft.discard}
      />
    </>
  );
}
