import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING_SCALE } from '@/theme/tokens';

type Props = { gap?: number; children: ReactNode };

/** A scrolling column with the page gutter. */
export function ScrollContent({ gap = SPACING_SCALE.md, children }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING_SCALE.lg,
    paddingTop: SPACING_SCALE.xs,
    paddingBottom: SPACING_SCALE.xl,
  },
});
