import type { ReactElement } from 'react';
import { ArControlBar, createSnapControl, type ArControl } from '@/components/ar/ArControlBar';
import { ArScreenFrame } from '@/components/ar/ArScreenFrame';
import { LengthStrip } from '@/components/ar/LengthStrip';
import { createAddPointControl, createRestartControl } from '@/components/ar/pointControls';
import { AreaReadout } from '@/components/area/AreaReadout';
import { CornerTapLayer } from '@/components/area/CornerTapLayer';
import {
  createPlainWallControl,
  getWallStepLayout,
  type ArStepLayout,
} from '@/components/wall/wallSetupLayout';
import { useArea, type AreaTool } from '@/hooks/area/useArea';

function getShapeLayout(area: AreaTool): ArStepLayout {
  const { placement, aim, sideLengthsMm, pressMainButton } = area;
  const finishControl: ArControl = {
    label: 'Finish',
    icon: 'checkmark',
    isDisabled: !area.canClose,
    onPress: area.closeShape,
  };
  return {
    placement,
    aim: placement.isClosed ? undefined : aim,
    instruction: area.instruction,
    warning: area.warning,
    buildScene: area.buildScene,
    gestureLayer: <CornerTapLayer onTap={area.tapScreen} />,
    panel: (
      <>
        <AreaReadout area={area} />
        {sideLengthsMm.length > 0 && <LengthStrip noun="Side" lengthsMm={sideLengthsMm} />}
      </>
    ),
    controls: (
      <ArControlBar
        placement={placement}
        mainControl={
          placement.isClosed
            ? createRestartControl(pressMainButton)
            : createAddPointControl(pressMainButton, placement.canPlace)
        }
        trailingControls={[
          createSnapControl(aim),
          placement.points.length === 0 ? createPlainWallControl(area.wallSetup) : finishControl,
        ]}
      />
    ),
  };
}

export function AreaScreen(): ReactElement {
  const area = useArea();
  const { step } = area.wallSetup;
  const layout = step ? getWallStepLayout(step, area.pressMainButton) : getShapeLayout(area);
  return <ArScreenFrame title="Area" session={area.session} save={area.save} {...layout} />;
}
