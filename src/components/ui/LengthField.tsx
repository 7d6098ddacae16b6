import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInputProps } from 'react-native';
import type { LengthFieldState } from '@/hooks/length/useLengthField';
import { SPACING_SCALE } from '@/theme/tokens';
import { ActionButton } from './ActionButton';
import { TextField } from './TextField';

// A decimal pad cannot type quotes, fractions or units. Android's closest layout is the one for
// visible passwords, which has a number row and no suggestions.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

type Props = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> & {
  label: string;
  field: LengthFieldState;
};

export function LengthField({ field, ...inputProps }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <TextField
        value={field.text}
        onChangeText={field.changeText}
        suffix={field.visibleUnit}
        hint={field.hint}
        error={field.error}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        {...inputProps}
      />
      {field.readings.length > 0 && (
        <View style={styles.readings}>
          {field.readings.map((reading) => (
            <ActionButton
              key={reading.text}
              label={reading.text}
              variant="tinted"
              isCompact
              onPress={() => field.chooseReading(reading)}
              style={styles.reading}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING_SCALE.sm },
  readings: { flexDirection: 'row', gap: SPACING_SCALE.sm },
  reading: { flex: 1 },
});
