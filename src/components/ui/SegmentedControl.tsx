import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import {
  BOX_SHADOWS,
  CORNER_RADIUS,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING_SCALE,
} from '@/theme/tokens';
import { PressableScale } from './PressableScale';
import { ThemedText } from './ThemedText';

export type SegmentOption<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  options: readonly SegmentOption<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  /** Narrows the padding, for a control that shares a bar on a small phone. */
  isDense?: boolean;
  style?: StyleProp<ViewStyle>;
};

const THUMB_INSET = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onChange,
  isDense = false,
  style,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.fill }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isDense && styles.denseSegment]}
          >
            {isSelected && <View style={[styles.thumb, { backgroundColor: palette.raisedFill }]} />}
            <ThemedText
              variant="label"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.display}
            >
              {option.label}
            </ThemedText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: CORNER_RADIUS.full },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING_SCALE.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  denseSegment: { flexShrink: 1, paddingHorizontal: SPACING_SCALE.xs },
  thumb: {
    position: 'absolute',
    inset: THUMB_INSET,
    borderRadius: CORNER_RADIUS.full,
    boxShadow: BOX_SHADOWS.control,
  },
});
