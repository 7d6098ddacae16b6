import type { ReactElement } from 'react';
import { ArControlBar, type ArControl } from '@/components/ar/ArControlBar';
import { ArScreenFrame } from '@/components/ar/ArScreenFrame';
import { LiveLengthReadout } from '@/components/ar/LiveLengthReadout';
import { createCancelControl } from '@/components/ar/pointControls';
import { TvInputSheet } from '@/components/tv/TvInputTiles';
import { TvDragLayer, TvMoveBar } from '@/components/tv/TvMoveControls';
import { TvPanel } from '@/components/tv/TvPanel';
import { TvSizeReadout } from '@/components/tv/TvSizeReadout';
import {
  createPlainWallControl,
  getWallStepLayout,
  type ArStepLayout,
} from '@/components/wall/wallSetupLayout';
import { useTvSize, type TvSizeTool } from '@/hooks/tv/useTvSize';

function getDistanceLayout(tv: TvSizeTool): ArStepLayout {
  const { session, distanceStep, placement } = tv;
  return {
    instruction: 'Sit where you watch and aim at the wall',
    warning: distanceStep.warning,
    buildScene: distanceStep.buildScene,
    panel: (
      <LiveLengthReadout
        tracker={session.tracker}
        label="Viewing distance"
        getLength={distanceStep.getLength}
      />
    ),
    controls: (
      <ArControlBar
        placement={{ ...placement, points: [], canUndo: false }}
        mainControl={{
          label: 'Set distance',
          icon: 'checkmark',
          isDisabled: session.status.phase !== 'tracking',
          onPress: tv.pressMainButton,
        }}
        trailingControls={[createCancelControl(distanceStep.cancel)]}
      />
    ),
  };
}

function getSizeLayout(tv: TvSizeTool): ArStepLayout {
  const { placement, mountControls, selection, pressMainButton: onPress } = tv;
  const layout = {
    placement,
    instruction: tv.instruction,
    confirmation: tv.confirmation,
    warning: tv.warning,
    buildScene: mountControls.buildScene,
    panelHeader: selection.choice && <TvSizeReadout tv={tv} choice={selection.choice} />,
    panel: <TvPanel tv={tv} />,
  };
  // The control bar gives way to the sizes once there is nothing left to place.
  if (mountControls.mount && selection.choice)
    return {
      ...layout,
      gestureLayer: <TvDragLayer controls={mountControls} />,
      controls: <TvMoveBar placement={placement} />,
    };

  const mainControl: ArControl = selection.choice
    ? { label: 'Place TV', icon: 'tool:television', isDisabled: !placement.canPlace, onPress }
    : { label: 'Measure', icon: 'tool:tape-measure', onPress };
  return {
    ...layout,
    controls: (
      <ArControlBar
        placement={placement}
        mainControl={mainControl}
        trailingControls={[createPlainWallControl(tv.wallSetup)]}
      />
    ),
  };
}

function getLayout(tv: TvSizeTool): ArStepLayout {
  if (tv.wallSetup.step) return getWallStepLayout(tv.wallSetup.step, tv.pressMainButton);
  return tv.distanceStep.isRunning ? getDistanceLayout(tv) : getSizeLayout(tv);
}

export function TvSizeScreen(): ReactElement {
  const tv = useTvSize();
  return (
    <>
      <ArScreenFrame
        title="TV size"
        session={tv.session}
        save={tv.save}
        hasUnsavedInput={Object.keys(tv.selection.inputs).length > 0}
        {...getLayout(tv)}
      />
      <TvInputSheet tv={tv} />
    </>
  );
}
