import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { StateMessage } from '@/components/ui/StateMessage';
import type { LevelMode } from '@/config/routes';
import { TOOL_CATALOGUE } from '@/config/tools';
import type { LevelTool } from '@/hooks/level/useLevel';
import { BubbleInstrument } from './BubbleInstrument';
import { HorizonInstrument } from './HorizonInstrument';
import { SensorProblemMessage } from './SensorProblemMessage';
import { SurfaceInstrument } from './SurfaceInstrument';

const INSTRUMENTS = {
  level: HorizonInstrument,
  bubble: BubbleInstrument,
  surface: SurfaceInstrument,
};

type Props = { level: LevelTool; mode: LevelMode; onChangeMode: (mode: LevelMode) => void };

/** The instrument of `mode`, or the reason that it has no reading. */
export function LevelInstrument({ level, mode, onChangeMode }: Props): ReactElement {
  if (level.sensor.problem) return <SensorProblemMessage sensor={level.sensor} />;
  if (level.isWrongPose) {
    return (
      <StateMessage
        icon="tool:arrow-collapse-down"
        tone="success"
        title="Lay the phone flat"
        message={`${TOOL_CATALOGUE[mode].title} works with the phone on its back. To stand it on an edge, use Level.`}
        actions={[{ label: 'Use Level', variant: 'tinted', onPress: () => onChangeMode('level') }]}
      />
    );
  }
  if (!level.hasReading)
    return <ActivityIndicator aria-label="Starting the motion sensor" style={styles.spinner} />;
  const Instrument = INSTRUMENTS[mode];
  return <Instrument {...level.source} isLevel={level.isLevel} />;
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
