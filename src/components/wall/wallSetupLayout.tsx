/** What an AR screen shows while a wall is being set. */
import type { ArCameraLayoutProps } from '@/components/ar/ArCameraLayout';
import { ArControlBar, createSnapControl, type ArControl } from '@/components/ar/ArControlBar';
import { LiveLengthReadout } from '@/components/ar/LiveLengthReadout';
import { createAddPointControl, createCancelControl } from '@/components/ar/pointControls';
import type { WallSetup, WallStep } from '@/hooks/wall/useWallSetup';

/** The props that differ between the steps of one AR screen, whose camera stays mounted. */
export type ArStepLayout = Omit<ArCameraLayoutProps, 'title' | 'session'>;

export function createPlainWallControl({ wall, start, removeWall }: WallSetup): ArControl {
  return {
    label: 'Plain wall',
    icon: 'tool:wall',
    isOn: wall !== null,
    onPress: wall ? removeWall : () => start('base'),
  };
}

export function getWallStepLayout(step: WallStep, onAddPoint: () => void): ArStepLayout {
  const { session, aim, firstPoint, removeFirstPoint } = step;
  return {
    aim,
    instruction: step.instruction,
    warning: step.warning,
    buildScene: step.buildScene,
    panel: (
      <LiveLengthReadout tracker={session.tracker} label={step.label} getLength={step.getLength} />
    ),
    controls: (
      <ArControlBar
        placement={{
          points: firstPoint ? [firstPoint] : [],
          canUndo: firstPoint !== null,
          undo: removeFirstPoint,
          clear: removeFirstPoint,
        }}
        mainControl={createAddPointControl(onAddPoint, session.status.phase === 'tracking')}
        trailingControls={[createSnapControl(aim), createCancelControl(step.cancel)]}
      />
    ),
  };
}
