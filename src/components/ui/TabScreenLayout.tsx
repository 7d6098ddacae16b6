import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';
import { FocusedStatusBar } from './FocusedStatusBar';
import { ThemedText } from './ThemedText';

type Props = { title: string; trailing?: ReactNode; children: ReactNode };

/** A tab's screen: a large title with an optional control, above the content. */
export function TabScreenLayout({ title, trailing, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: palette.page, paddingTop: insets.top }]}>
      <FocusedStatusBar />
      <View style={styles.header}>
        <ThemedText role="heading" variant="largeTitle">
          {title}
        </ThemedText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING_SCALE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
  },
});
