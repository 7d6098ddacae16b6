import type { ReactElement } from 'react';
import { walkPhone } from '@dev/roomView/walking';
import type { ArControls } from '@dev/simulation/arControls';
import { LANDMARKS } from '@dev/simulation/landmarks';
import { startScanWalk } from '@dev/simulation/scanWalk';
import { PanelButton, PanelChoice, PanelRow } from './PanelControls';

const STEP_M = 0.3;

/** "deskFrontLeft" becomes "desk front left". */
function formatLandmarkName(name: string): string {
  return name.replace(/[A-Z\d]/g, (character) => ` ${character.toLowerCase()}`);
}

export function ArSection({ controls }: { controls: ArControls }): ReactElement {
  const { originResetCount } = controls;
  return (
    <>
      <PanelRow title="Aim at (or drag the camera image)">
        {Object.entries(LANDMARKS).map(([name, landmark]) => (
          <PanelButton
            key={name}
            label={formatLandmarkName(name)}
            onPress={() => controls.aimAt(landmark)}
          />
        ))}
      </PanelRow>
      <PanelRow title="Walk (or pinch, or press W, A, S and D)">
        <PanelButton label="Forward" onPress={() => walkPhone(controls, STEP_M, 0)} />
        <PanelButton label="Backward" onPress={() => walkPhone(controls, -STEP_M, 0)} />
        <PanelButton label="Left" onPress={() => walkPhone(controls, 0, -STEP_M)} />
        <PanelButton label="Right" onPress={() => walkPhone(controls, 0, STEP_M)} />
      </PanelRow>
      <PanelChoice
        title="Tracking"
        control={controls.condition}
        options={{
          Normal: 'normal',
          Lost: 'lost',
          'Too dark': 'tooDark',
          'Too fast': 'tooFast',
          Unresponsive: 'unresponsive',
        }}
      />
      <PanelChoice
        title="Floor plane"
        control={controls.floorOffsetM}
        options={{ Correct: 0, 'Shifted 10 cm': 0.1 }}
      />
      <PanelChoice
        title="Screenshots"
        control={controls.rejectsScreenshots}
        options={{ Work: false, Fail: true }}
      />
      <PanelRow title="Session">
        <PanelButton label="Scan the whole room" onPress={() => startScanWalk(controls)} />
        <PanelButton
          label="Reset the origin"
          onPress={() => originResetCount.set(originResetCount.get() + 1)}
        />
      </PanelRow>
    </>
  );
}
