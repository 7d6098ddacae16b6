import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@/config/routes';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
