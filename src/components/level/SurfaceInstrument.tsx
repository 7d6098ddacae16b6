/** Surface's instrument: the combined tilt above a large target. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppIcon } from '@/components/ui/AppIcon';
import type { LevelSource } from '@/hooks/level/useLevel';
import { usePalette } from '@/hooks/usePalette';
import { SPACING_SCALE } from '@/theme/tokens';
import { BubbleTarget, getMarkSpan } from './BubbleTarget';
import { createCircleStyle } from './circleStyle';
import { DIAL_TICK_LENGTH, DialTicks } from './DialTicks';
import { InstrumentStage } from './InstrumentStage';
import { AdjustmentReadout, AngleReadout, AxisReadout } from './LevelReadouts';

const MIDDLE_RING_DEG = 3;
const MIN_TALL_SCREEN_HEIGHT = 760;

type Props = LevelSource & { isLevel: boolean };

function SurfaceTarget({
  indication,
  isLevel,
  diameter,
}: Props & { diameter: number }): ReactElement {
  const palette = usePalette();
  const faceDiameter = diameter - 2 * (DIAL_TICK_LENGTH + 4);
  const bubbleDiameter = faceDiameter * 0.26;
  const ringStyle = { borderWidth: 1, borderColor: palette.border };
  return (
    <>
      <DialTicks diameter={diameter} color={palette.outline} />
      <View style={[createCircleStyle(faceDiameter), ringStyle, { backgroundColor: palette.card }]}>
        <View
          style={[
            createCircleStyle(getMarkSpan(faceDiameter, bubbleDiameter, MIDDLE_RING_DEG)),
            ringStyle,
            { backgroundColor: palette.page },
          ]}
        />
        <View style={[styles.horizontalLine, { backgroundColor: palette.border }]} />
        <View style={[styles.verticalLine, { backgroundColor: palette.border }]} />
        <BubbleTarget
          indication={indication}
          vialDiameter={faceDiameter}
          bubbleDiameter={bubbleDiameter}
          bubbleStyle={{ backgroundColor: palette.accentFill }}
          ringColor={palette.text}
        >
          {isLevel && (
            <AppIcon name="checkmark" color={palette.onAccentFill} size={bubbleDiameter * 0.55} />
          )}
        </BubbleTarget>
      </View>
    </>
  );
}

export function SurfaceInstrument(props: Props): ReactElement {
  const { tracker } = props;
  const isTall = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;
  return (
    <View style={styles.column}>
      <View style={styles.readouts}>
        <AxisReadout tracker={tracker} axis="pitchDeg" variant="heading" />
        <AngleReadout tracker={tracker} fontSize={isTall ? 64 : 44} />
        <AxisReadout tracker={tracker} axis="rollDeg" variant="heading" />
      </View>
      <InstrumentStage>
        {(diameter) => <SurfaceTarget {...props} diameter={diameter} />}
      </InstrumentStage>
      <AdjustmentReadout tracker={tracker} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    justifyContent: 'space-evenly',
    gap: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.lg,
  },
  readouts: { flexDirection: 'row', alignItems: 'center' },
  horizontalLine: { position: 'absolute', width: '100%', height: 1 },
  verticalLine: { position: 'absolute', width: 1, height: '100%' },
});
