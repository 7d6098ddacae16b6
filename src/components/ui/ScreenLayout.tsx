import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { SPACING_SCALE } from '@/theme/tokens';
import { ButtonRow } from './ButtonRow';
import { NavigationBar } from './NavigationBar';

type Props = {
  title: string | ReactElement;
  trailing?: ReactNode;
  /** Buttons pinned above the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A stacked screen: navigation bar, content and an optional footer, inside the safe area. */
export function ScreenLayout({ title, trailing, footer, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: palette.page, paddingBottom: insets.bottom }]}>
      <NavigationBar title={title} trailing={trailing} />
      <View style={styles.fill}>{children}</View>
      {footer && <ButtonRow style={styles.footer}>{footer}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: SPACING_SCALE.lg, paddingVertical: SPACING_SCALE.md },
});
