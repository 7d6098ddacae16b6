/** The text of a shared image. It ignores the system text size, like any other printed matter. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { usePreviewWidth } from '@/hooks/export/usePreviewWidth';
import { usePalette } from '@/hooks/usePalette';
import { FIXED_COLORS } from '@/theme/palettes';
import { SPACING_SCALE } from '@/theme/tokens';

type Props = {
  title: string;
  caption: string;
  headline?: { label: string; value: string; detail: string };
  rows: { label: string; value: string }[];
  footnote: string | null;
  picture?: ReactNode;
};

const MAX_SINGLE_COLUMN_ROW_COUNT = 4;
const NARROW_ROW_PERCENT = 47;
// An upper bound on the mean advance of a row's characters, including the gap before its value.
const CHARACTER_WIDTH = 7.8;

export function ValuesCard({
  title,
  caption,
  headline,
  rows,
  footnote,
  picture,
}: Props): ReactElement {
  const palette = usePalette();
  const narrowRowWidth = ((usePreviewWidth() - 2 * SPACING_SCALE.lg) * NARROW_ROW_PERCENT) / 100;
  const hasTwoColumns =
    rows.length > MAX_SINGLE_COLUMN_ROW_COUNT &&
    rows.every(({ label, value }) => (label + value).length * CHARACTER_WIDTH <= narrowRowWidth);
  return (
    <View>
      {picture && <View style={styles.picture}>{picture}</View>}
      <View style={styles.body}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <ThemedText variant="subheading" allowFontScaling={false}>
              {title}
            </ThemedText>
            <ThemedText variant="caption" color="textMuted" allowFontScaling={false}>
              {caption}
            </ThemedText>
          </View>
          <ThemedText variant="micro" color="accent" allowFontScaling={false} style={styles.brand}>
            TRUESPAN
          </ThemedText>
        </View>
        {headline && (
          <View style={styles.headline}>
            <ThemedText variant="reading" allowFontScaling={false}>
              {headline.value}
            </ThemedText>
            <ThemedText variant="caption" color="textMuted" allowFontScaling={false}>
              {[headline.label, headline.detail].filter(Boolean).join(' · ')}
            </ThemedText>
          </View>
        )}
        {rows.length > 0 && (
          <View style={styles.rows}>
            {rows.map(({ label, value }, index) => (
              <View
                key={index}
                style={[
                  styles.row,
                  hasTwoColumns && styles.narrowRow,
                  { borderColor: palette.border },
                ]}
              >
                <ThemedText
                  variant="caption"
                  color="textMuted"
                  allowFontScaling={false}
                  style={styles.titles}
                >
                  {label}
                </ThemedText>
                <ThemedText variant="label" allowFontScaling={false}>
                  {value}
                </ThemedText>
              </View>
            ))}
          </View>
        )}
        {footnote !== null && (
          <ThemedText variant="micro" color="textMuted" allowFontScaling={false}>
            {footnote}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderBottomWidth: SPACING_SCALE.xs, borderColor: FIXED_COLORS.tape },
  body: { padding: SPACING_SCALE.lg, gap: SPACING_SCALE.sm },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING_SCALE.md },
  titles: { flex: 1 },
  brand: { letterSpacing: 1, fontWeight: '800' },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING_SCALE.sm,
  },
  rows: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingVertical: SPACING_SCALE.xs,
    borderTopWidth: 1,
  },
  narrowRow: { width: `${NARROW_ROW_PERCENT}%` },
});
