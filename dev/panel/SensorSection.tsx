/** Tilts the simulated phone, and changes its accelerometer, torch and display. */
import { useSyncExternalStore, type ReactElement } from 'react';
import { formatAngleDeg } from '@/domain/units/formatting';
import type { Control } from '@dev/control';
import type { SimulatedServices } from '@dev/simulatedServices';
import { reverseAttitude, type PhoneAttitude } from '@dev/simulation/accelerometer';
import { DISPLAY_PRESETS } from '@dev/simulation/displayPresets';
import { PanelButton, PanelChoice, PanelRow } from './PanelControls';

const SUPPORTS: Record<string, PhoneAttitude['support']> = {
  Flat: 'flat',
  'Bottom edge': 0,
  'Left edge': 1,
  'Top edge': 2,
  'Right edge': 3,
};
const TILT_STEPS_DEG = [-2, -0.2, 0.2, 2];

function AttitudeControls({ control }: { control: Control<PhoneAttitude> }): ReactElement {
  const attitude = useSyncExternalStore(control.subscribe, control.get);

  function renderTiltRow(title: string, axis: 'pitchDeg' | 'rollDeg'): ReactElement {
    return (
      <PanelRow title={`${title}: ${formatAngleDeg(attitude[axis])}`}>
        {TILT_STEPS_DEG.map((stepDeg) => (
          <PanelButton
            key={stepDeg}
            label={`${stepDeg > 0 ? '+' : ''}${stepDeg}°`}
            onPress={() => control.set({ ...attitude, [axis]: attitude[axis] + stepDeg })}
          />
        ))}
      </PanelRow>
    );
  }

  return (
    <>
      <PanelRow title="The phone rests">
        {Object.entries(SUPPORTS).map(([label, support]) => (
          <PanelButton
            key={label}
            label={label}
            isSelected={support === attitude.support}
            onPress={() => control.set({ ...attitude, support })}
          />
        ))}
      </PanelRow>
      {renderTiltRow('Right side raised', 'rollDeg')}
      {attitude.support === 'flat' && renderTiltRow('Top raised', 'pitchDeg')}
      <PanelRow title="On this surface">
        <PanelButton
          label="Make it level"
          onPress={() => control.set({ ...attitude, pitchDeg: 0, rollDeg: 0 })}
        />
        <PanelButton label="Turn 180°" onPress={() => control.set(reverseAttitude(attitude))} />
      </PanelRow>
    </>
  );
}

export function SensorSection({ services }: { services: SimulatedServices }): ReactElement {
  const { motion, torch, display } = services;
  const brightness = useSyncExternalStore(torch.brightness.subscribe, torch.brightness.get);
  return (
    <>
      <AttitudeControls control={motion.attitude} />
      <PanelChoice
        title="Motion sensor"
        control={motion.condition}
        options={{
          Resting: 'resting',
          Walking: 'walking',
          Unresponsive: 'unresponsive',
          Missing: 'missing',
        }}
      />
      <PanelChoice
        title="Torch hardware (restart the app to apply)"
        control={torch.hardware}
        options={{
          iPhone: 'iPhone',
          'Android with levels': 'androidWithLevels',
          'Android, one level': 'androidSingleLevel',
          'No torch': 'none',
        }}
      />
      <PanelChoice
        title={`Torch (${brightness > 0 ? `lit at ${brightness * 100}%` : 'off'})`}
        control={torch.failure}
        options={{ Works: null, Busy: 'busy', 'Too hot': 'overheated' }}
      />
      <PanelChoice
        title="Display (reopen Ruler to apply)"
        control={display.metrics}
        options={{
          iPhone: DISPLAY_PRESETS.iPhone,
          'Zoomed iPhone': DISPLAY_PRESETS.zoomedIPhone,
          Android: DISPLAY_PRESETS.android,
          'Wrong dpi': DISPLAY_PRESETS.androidWithWrongDpi,
          Unreadable: null,
        }}
      />
    </>
  );
}
