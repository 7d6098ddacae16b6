import type { ReactElement } from 'react';
import { ArControlBar, createSnapControl, type ArControl } from '@/components/ar/ArControlBar';
import { ArScreenFrame } from '@/components/ar/ArScreenFrame';
import { LengthStrip } from '@/components/ar/LengthStrip';
import { createAddPointControl, createRestartControl } from '@/components/ar/pointControls';
import { TapeReadout } from '@/components/tape/TapeReadout';
import { useTape } from '@/hooks/tape/useTape';

export function TapeScreen(): ReactElement {
  const tape = useTape();
  const { placement, aim, values, isComplete } = tape;
  const mainControl = isComplete
    ? createRestartControl(tape.pressMainButton)
    : createAddPointControl(tape.pressMainButton, placement.canPlace);
  const chainControl: ArControl = {
    label: 'Chain',
    icon: 'tool:vector-polyline',
    isOn: tape.isChained,
    onPress: tape.toggleChain,
  };

  return (
    <ArScreenFrame
      title="Tape"
      session={tape.session}
      placement={placement}
      aim={isComplete ? undefined : aim}
      save={tape.save}
      instruction={tape.instruction}
      warning={tape.warning}
      buildScene={tape.buildScene}
      panel={
        <>
          <TapeReadout tape={tape} />
          {values && values.valuesMm.length > 1 && (
            <LengthStrip noun="Segment" lengthsMm={values.valuesMm} />
          )}
        </>
      }
      controls={
        <ArControlBar
          placement={placement}
          mainControl={mainControl}
          trailingControls={[createSnapControl(aim), chainControl]}
        />
      }
    />
  );
}
