import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { ColorRole } from '@/theme/palettes';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/theme/tokens';

const DISPLAY_FONT_SIZE = 28;

type Props = TextProps & { variant?: TextVariant; color?: ColorRole; isCentered?: boolean };

export function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={
        textStyle.fontSize >= DISPLAY_FONT_SIZE ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.text
      }
      style={[textStyle, { color: palette[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
