import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { formatLengthMm } from '@/domain/units/formatting';
import { useUnitFormat } from '@/hooks/storeHooks';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';

type Props = {
  /** Names each length for screen readers, as in "Segment 2". */
  noun: string;
  lengthsMm: number[];
};

/** A numbered, horizontally scrolling list of lengths that follows the newest one. */
export function LengthStrip({ noun, lengthsMm }: Props): ReactElement {
  const format = useUnitFormat();
  const palette = usePalette();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.strip}
    >
      {lengthsMm.map((lengthMm, index) => {
        const text = formatLengthMm(lengthMm, format);
        return (
          <View
            key={index}
            accessible
            aria-label={`${noun} ${index + 1}: ${text}`}
            style={[styles.item, { backgroundColor: palette.fill }]}
          >
            <ThemedText variant="micro" color="textMuted">
              {index + 1}
            </ThemedText>
            <View style={[styles.divider, { backgroundColor: palette.outline }]} />
            <ThemedText variant="caption">{text}</ThemedText>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING_SCALE.xs },
  divider: { width: StyleSheet.hairlineWidth, alignSelf: 'stretch' },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING_SCALE.sm,
    paddingVertical: SPACING_SCALE.xs,
    borderRadius: CORNER_RADIUS.sm,
  },
});
