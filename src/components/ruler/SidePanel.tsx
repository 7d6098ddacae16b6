import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '@/components/ui/ThemedText';
import { MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';

export const SIDE_PANEL_PADDING = SPACING_SCALE.md;

type Props = { left: number; topPadding: number; children: ReactNode };

/** A scrolling column to the right of `left`, with its last child at the bottom. */
export function SidePanel({ left, topPadding, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.panel, { left }]}
      contentContainerStyle={[
        styles.content,
        { paddingTop: topPadding, paddingBottom: insets.bottom + SIDE_PANEL_PADDING },
      ]}
    >
      <MaxFontScaleContext value={MAX_FONT_SCALE.display}>{children}</MaxFontScaleContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SIDE_PANEL_PADDING,
  },
});
