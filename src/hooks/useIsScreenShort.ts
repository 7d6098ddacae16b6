import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TALL_SCREEN_HEIGHT = 660;

/** True on a phone where a form sheet does not fit at its usual spacing. */
export function useIsScreenShort(): boolean {
  return useSafeAreaFrame().height < MIN_TALL_SCREEN_HEIGHT;
}
