import { createContext, use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { ColorRole } from '@/theme/palettes';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/theme/tokens';

/** Lowers the limit on the text scale inside a panel that cannot grow. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.text);

/** Larger text grows less, so that the variants keep their order of size. */
function getMaxFontScale(fontSize: number): number {
  if (fontSize >= TEXT_STYLES.title.fontSize) return MAX_FONT_SCALE.display;
  return fontSize >= TEXT_STYLES.heading.fontSize ? MAX_FONT_SCALE.heading : MAX_FONT_SCALE.text;
}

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
  const maxFontScale = Math.min(use(MaxFontScaleContext), getMaxFontScale(textStyle.fontSize));
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[textStyle, { color: palette[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
