import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '@/hooks/useGoBack';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

type Props = { title: string | ReactElement; trailing?: ReactNode };

/** The top bar of a stacked screen: Back, a title and an optional action, below the safe area. */
export function NavigationBar({ title, trailing }: Props): ReactElement {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACING_SCALE.sm }]}>
      <FocusedStatusBar />
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <ThemedText
            role="heading"
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.display}
          >
            {title}
          </ThemedText>
        ) : (
          title
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingBottom: SPACING_SCALE.sm,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
  trailing: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING_SCALE.sm,
  },
});
