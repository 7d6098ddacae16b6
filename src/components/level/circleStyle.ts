import type { ViewStyle } from 'react-native';

/** A circle that its parent's `alignItems` and `justifyContent` position, and that centres its children. */
export function createCircleStyle(diameter: number): ViewStyle {
  return {
    position: 'absolute',
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
