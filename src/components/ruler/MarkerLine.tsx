/** A line across the screen with a handle. The parent's gesture drags it. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from '@/theme/tokens';

export const HANDLE_SIZE = MIN_TOUCH_SIZE;
const LINE_WIDTH = 2;

type Props = {
  label: string;
  valueText: string;
  y: number;
  handleLeft: number;
  /** Handles on opposite sides of their lines cannot overlap, however close the lines are. */
  handleSide: 'above' | 'below';
  isActive: boolean;
  /** A screen reader's increment (1) or decrement (−1). */
  onStep: (stepCount: 1 | -1) => void;
};

export function MarkerLine({
  label,
  valueText,
  y,
  handleLeft,
  handleSide,
  isActive,
  onStep,
}: Props): ReactElement {
  const palette = usePalette();
  const handleY = handleSide === 'above' ? y - HANDLE_SIZE : y;
  return (
    <>
      <View
        style={[
          styles.line,
          { backgroundColor: palette.accentFill, transform: [{ translateY: y - LINE_WIDTH / 2 }] },
        ]}
      />
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={[
          styles.handle,
          styles[handleSide],
          {
            left: handleLeft,
            borderColor: palette.accentFill,
            backgroundColor: isActive ? palette.accentFill : palette.card,
            transform: [{ translateY: handleY }],
          },
        ]}
      >
        <AppIcon name="chevron-expand" color={isActive ? palette.onAccentFill : palette.accent} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, right: 0, left: 0, height: LINE_WIDTH },
  handle: {
    position: 'absolute',
    top: 0,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: LINE_WIDTH,
  },
  above: { borderTopLeftRadius: CORNER_RADIUS.md, borderTopRightRadius: CORNER_RADIUS.md },
  below: { borderBottomLeftRadius: CORNER_RADIUS.md, borderBottomRightRadius: CORNER_RADIUS.md },
});
