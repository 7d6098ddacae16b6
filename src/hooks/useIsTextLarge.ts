import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/theme/tokens';

/** True when the system text size leaves no room for side-by-side columns. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_FONT_SCALE.display;
}
