import type { ReactElement } from 'react';
import { ArControlBar, createSnapControl } from '@/components/ar/ArControlBar';
import { ArScreenFrame } from '@/components/ar/ArScreenFrame';
import { createAddPointControl, createRestartControl } from '@/components/ar/pointControls';
import { HeightReadout } from '@/components/height/HeightReadout';
import { useHeight } from '@/hooks/height/useHeight';

export function HeightScreen(): ReactElement {
  const height = useHeight();
  const { placement, aim, step, pressMainButton } = height;
  return (
    <ArScreenFrame
      title="Height"
      session={height.session}
      placement={placement}
      aim={step === 'base' ? aim : undefined}
      save={height.save}
      instruction={height.instruction}
      warning={height.warning}
      buildScene={height.buildScene}
      panel={<HeightReadout height={height} />}
      controls={
        <ArControlBar
          placement={placement}
          mainControl={
            step === 'done'
              ? createRestartControl(pressMainButton)
              : createAddPointControl(pressMainButton, placement.canPlace)
          }
          trailingControls={[createSnapControl(aim)]}
        />
      }
    />
  );
}
