import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SPACING_SCALE } from '@/theme/tokens';

/** The width of the export sheet's preview, which is the window without the sheet's padding. */
export function usePreviewWidth(): number {
  return useSafeAreaFrame().width - 2 * SPACING_SCALE.lg;
}
