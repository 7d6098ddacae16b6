/** An outline that the user matches to a card. It has no navigation bar: the card needs the height. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ThemedText } from '@/components/ui/ThemedText';
import { clampNumber } from '@/domain/geometry/scalar';
import {
  CARD_LENGTH_MM,
  computeScreenLengthMm,
  type RulerScale,
} from '@/domain/ruler/displayScale';
import { useVerticalDrag } from '@/hooks/ruler/useVerticalDrag';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/hooks/usePalette';
import { FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';
import { FineStepper } from './FineStepper';
import { HANDLE_SIZE, MarkerLine } from './MarkerLine';
import { SidePanel } from './SidePanel';

// Shorter than a card at the largest display zoom.
const MIN_CARD_POINTS = 280;
const CARD_WIDTH_RATIO = 0.36;

type Props = {
  scale: RulerScale;
  onCancel: () => void;
  onConfirm: (screenLengthMm: number) => void;
};

export function CardCalibration({ scale, onCancel, onConfirm }: Props): ReactElement {
  const palette = usePalette();
  const topY = useSafeAreaInsets().top + SPACING_SCALE.sm;
  const { width, height, onLayout } = useLayoutSize();
  const [requestedPoints, setCardPoints] = useState(CARD_LENGTH_MM / scale.mmPerPoint);
  const cardPoints = clampNumber(requestedPoints, MIN_CARD_POINTS, height - topY);
  const cardWidth = width * CARD_WIDTH_RATIO;
  const drag = useVerticalDrag({
    testId: 'card-drag',
    onBegin: () => cardPoints,
    onMove: setCardPoints,
  });
  const stepCard = (stepCount: number): void => setCardPoints(cardPoints + stepCount);

  return (
    <View onLayout={onLayout} style={[styles.screen, { backgroundColor: palette.page }]}>
      <FocusedStatusBar />
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View style={[styles.card, { top: topY, width: cardWidth, height: cardPoints }]}>
            <AppIcon name="card-outline" color={FIXED_COLORS.ink} size={40} />
            <ThemedText
              variant="value"
              maxFontSizeMultiplier={MAX_FONT_SCALE.display}
              style={styles.cardLabel}
            >
              {`${CARD_LENGTH_MM} mm`}
            </ThemedText>
          </View>
          <View style={[styles.topLine, { top: topY - 1, backgroundColor: palette.text }]} />
          <MarkerLine
            label="Bottom edge of the card"
            valueText={`${Math.round(cardPoints)} points`}
            y={topY + cardPoints}
            handleLeft={cardWidth}
            handleSide="above"
            isActive
            onStep={stepCard}
          />
        </View>
      </GestureDetector>
      <SidePanel left={cardWidth + HANDLE_SIZE} topPadding={topY + SPACING_SCALE.md}>
        <SurfaceCard style={styles.instructions}>
          <ThemedText role="heading" variant="subheading">
            Calibrate with a card
          </ThemedText>
          <ThemedText variant="label" color="textMuted" style={styles.step}>
            1. Cover the yellow shape with a bank card, from the top line down.
          </ThemedText>
          <ThemedText variant="label" color="textMuted" style={styles.step}>
            2. Move the blue line to the card’s bottom edge.
          </ThemedText>
          <FineStepper onStep={stepCard} />
        </SurfaceCard>
        <View style={styles.actions}>
          <ActionButton label="Cancel" variant="neutral" onPress={onCancel} />
          <ActionButton
            label="Done"
            onPress={() => onConfirm(computeScreenLengthMm(scale, cardPoints))}
          />
        </View>
      </SidePanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  card: {
    position: 'absolute',
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: CORNER_RADIUS.md,
    borderBottomRightRadius: CORNER_RADIUS.md,
    backgroundColor: FIXED_COLORS.tape,
  },
  cardLabel: { color: FIXED_COLORS.ink },
  topLine: { position: 'absolute', right: 0, left: 0, height: 2 },
  instructions: { gap: SPACING_SCALE.sm, padding: SPACING_SCALE.md },
  step: { fontWeight: '400' },
  actions: { gap: SPACING_SCALE.sm },
});
