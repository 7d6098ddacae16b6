import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import type { ToolId } from '@/config/routes';
import { TOOL_CATALOGUE } from '@/config/tools';
import { getToolAccess, type ToolAccess } from '@/domain/entitlement/access';
import { selectCapabilities } from '@/store/capabilities';
import { selectIsPro } from '@/store/entitlement/entitlementSlice';
import { useAppSelector } from './storeHooks';
import { usePaywall } from './usePaywall';
import { useRootNavigation } from './useRootNavigation';

type ToolLauncher = {
  getAccess: (toolId: ToolId) => ToolAccess;
  openTool: (toolId: ToolId) => void;
  /** The tool whose "Not supported" explanation is open. */
  unsupportedToolId: ToolId | null;
  closeExplanation: () => void;
};

/**
 * The only way into a tool's route, so the access rule cannot be bypassed. With `replace`, the tool
 * takes the position of the calling screen in the stack.
 */
export function useToolLauncher(stackAction: 'push' | 'replace' = 'push'): ToolLauncher {
  const navigation = useRootNavigation();
  const openPaywall = usePaywall();
  const capabilities = useAppSelector(selectCapabilities);
  const isPro = useAppSelector(selectIsPro);
  const [unsupportedToolId, setUnsupportedToolId] = useState<ToolId | null>(null);

  function getAccess(toolId: ToolId): ToolAccess {
    return getToolAccess(TOOL_CATALOGUE[toolId], capabilities, isPro);
  }

  function openTool(toolId: ToolId): void {
    // A second tile can be pressed during the transition, and two AR tools would share their points.
    if (!navigation.isFocused()) return;
    const { name, params } = TOOL_CATALOGUE[toolId].route;
    const navigateToTool = (): void => navigation.dispatch(StackActions[stackAction](name, params));
    const access = getAccess(toolId);
    if (access === 'available') navigateToTool();
    else if (access === 'locked') openPaywall({ kind: 'tool', toolId }, navigateToTool);
    else setUnsupportedToolId(toolId);
  }

  return {
    getAccess,
    openTool,
    unsupportedToolId,
    closeExplanation: () => setUnsupportedToolId(null),
  };
}
