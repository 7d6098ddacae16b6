/** Buttons of equal width side by side. With large text, they wrap instead of breaking their labels. */
import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { SPACING_SCALE } from '@/theme/tokens';

export const RowButtonStyleContext = createContext<ViewStyle | null>(null);

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function ButtonRow({ children, style }: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.row, isTextLarge && styles.wrappingRow, style]}>
      <RowButtonStyleContext value={isTextLarge ? styles.wrappingButton : styles.button}>
        {children}
      </RowButtonStyleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACING_SCALE.md, rowGap: SPACING_SCALE.sm },
  wrappingRow: { flexWrap: 'wrap' },
  button: { flex: 1 },
  wrappingButton: { flexGrow: 1, flexShrink: 1 },
});
