/** How many of the free saves are used. Renders nothing for PRO, or until the library is loaded. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '@/components/ui/PressableScale';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ThemedText } from '@/components/ui/ThemedText';
import { FREE_MEASUREMENT_LIMIT } from '@/config/limits';
import { useAppSelector } from '@/hooks/storeHooks';
import { usePalette } from '@/hooks/usePalette';
import { usePaywall } from '@/hooks/usePaywall';
import { selectIsPro } from '@/store/entitlement/entitlementSlice';
import { selectSavedCount } from '@/store/library/librarySelectors';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';

const WARNING_FRACTION = 0.85;

/** The count exceeds the limit after PRO has ended, or after an Undo. */
function describeUsage(savedCount: number): string {
  return savedCount > FREE_MEASUREMENT_LIMIT
    ? `${savedCount} saved, over the free limit of ${FREE_MEASUREMENT_LIMIT}`
    : `${savedCount} of ${FREE_MEASUREMENT_LIMIT} free saves used`;
}

export function FreeSaveUsage(): ReactElement | null {
  const palette = usePalette();
  const openPaywall = usePaywall();
  const isPro = useAppSelector(selectIsPro);
  const isLoaded = useAppSelector((state) => state.library.status === 'ready');
  const savedCount = useAppSelector(selectSavedCount);
  if (isPro || !isLoaded) return null;

  const usedFraction = Math.min(1, savedCount / FREE_MEASUREMENT_LIMIT);
  const barColor = usedFraction < WARNING_FRACTION ? palette.accent : palette.warning;
  return (
    <PressableScale
      aria-label={describeUsage(savedCount)}
      accessibilityHint="Shows the PRO plans"
      pressedScale={0.98}
      onPress={() => openPaywall({ kind: 'upgrade' })}
      style={[styles.card, { backgroundColor: palette.card }]}
    >
      <View style={styles.meter}>
        <ThemedText variant="caption" color="textMuted">
          {describeUsage(savedCount)}
        </ThemedText>
        <ProgressBar fraction={usedFraction} color={barColor} height={6} />
      </View>
      <ThemedText variant="label" color="accent">
        Get PRO
      </ThemedText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.lg,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
    borderRadius: CORNER_RADIUS.md,
  },
  meter: { flex: 1, gap: SPACING_SCALE.xs },
});
