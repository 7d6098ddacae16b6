import { useNavigationState, useRoute } from '@react-navigation/native';
import type { MeasurementSource } from '@/config/routes';
import { useRootNavigation } from './useRootNavigation';

type CompanionScreen = { isBeneath: boolean; open: () => void };

/** The plan and the 3D viewer open each other, and the stack holds at most one of each. */
export function useCompanionScreen(
  routeName: 'RoomPlan' | 'ModelViewer',
  source: MeasurementSource,
): CompanionScreen {
  const navigation = useRootNavigation();
  const { key: routeKey } = useRoute();
  const isBeneath = useNavigationState(
    ({ routes }) => routes[routes.findIndex(({ key }) => key === routeKey) - 1]?.name === routeName,
  );

  function openScreen(): void {
    if (!navigation.isFocused()) return;
    if (isBeneath) navigation.goBack();
    else navigation.navigate(routeName, source);
  }

  return { isBeneath, open: openScreen };
}
