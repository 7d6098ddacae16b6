import { useRootNavigation } from './useRootNavigation';

/** Returns a function that closes the calling screen. A second tap leaves the one beneath it open. */
export function useGoBack(): () => void {
  const navigation = useRootNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
