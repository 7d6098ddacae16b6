import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS } from '@/theme/tokens';

/** Decorative. The library's own handle is a screen reader stop that cannot be operated. */
export function SheetHandle(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.handle, { backgroundColor: palette.outline }]} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: CORNER_RADIUS.full,
  },
});
