import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { countCharacters } from '@/domain/measurement/textRules';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, MAX_FONT_SCALE, SPACING_SCALE, TEXT_STYLES } from '@/theme/tokens';
import { IsInsideSheetContext } from './ModalSheet';
import { ThemedText } from './ThemedText';

type Props = Omit<TextInputProps, 'style' | 'maxLength' | 'onFocus' | 'onBlur'> & {
  label: string;
  value: string;
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Shows a counter. Longer text is never truncated. */
  characterLimit?: number;
  /** Shown inside the field, after the text. */
  suffix?: string;
};

export function TextField({
  label,
  error = null,
  hint,
  characterLimit,
  suffix,
  ...inputProps
}: Props): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // The sheet moves above the keyboard only for its own input component.
  const InputComponent = use(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  const characterCount = countCharacters(inputProps.value);
  const restingBorderColor = isFocused ? palette.accent : palette.border;
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <ThemedText variant="label" color="textMuted">
          {label}
        </ThemedText>
        {characterLimit !== undefined && (
          <ThemedText
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'textMuted'}
          >
            {characterCount}/{characterLimit}
          </ThemedText>
        )}
      </View>
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.card,
            borderColor: error ? palette.danger : restingBorderColor,
          },
        ]}
      >
        <InputComponent
          aria-label={label}
          placeholderTextColor={palette.textMuted}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.text}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: palette.text }]}
          {...inputProps}
        />
        {suffix !== undefined && <ThemedText color="textMuted">{suffix}</ThemedText>}
      </View>
      {message !== undefined && (
        <ThemedText variant="caption" color={error ? 'danger' : 'textMuted'}>
          {message}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING_SCALE.xs },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.lg,
    borderWidth: 1.5,
    borderRadius: CORNER_RADIUS.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: SPACING_SCALE.md,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { maxHeight: 140, textAlignVertical: 'top' },
});
