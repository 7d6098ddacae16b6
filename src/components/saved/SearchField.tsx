import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/hooks/usePalette';
import {
  CORNER_RADIUS,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING_SCALE,
  TEXT_STYLES,
} from '@/theme/tokens';

type Props = { query: string; onChange: (query: string) => void };

export function SearchField({ query, onChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.fill }]}>
      <AppIcon name="search" color={palette.textMuted} size={18} />
      <TextInput
        aria-label="Search by name"
        placeholder="Search by name"
        placeholderTextColor={palette.textMuted}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.text}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        style={[styles.input, { color: palette.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={palette.textMuted}
          backgroundColor={palette.fill}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    marginHorizontal: SPACING_SCALE.lg,
    marginBottom: SPACING_SCALE.sm,
    paddingLeft: SPACING_SCALE.md,
    borderRadius: CORNER_RADIUS.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
