import type { ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import type { ToolId } from '@/config/routes';
import { TOOL_CATALOGUE, type ToolDefinition } from '@/config/tools';
import { useAppSelector } from '@/hooks/storeHooks';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectCapabilities } from '@/store/capabilities';

function getExplanation(
  { title, requirement }: ToolDefinition,
  hasAr: boolean,
  canCheckDepth: boolean,
): string {
  if (!hasAr)
    return `${title} needs augmented reality, which this phone does not offer. Ruler and the levels still work.`;
  if (canCheckDepth)
    return `${title} needs depth sensing. A quick look through the camera can tell whether this phone has it.`;
  const sensorName = requirement === 'mesh' ? 'a LiDAR sensor' : 'a depth sensor';
  return `${title} needs ${sensorName}, which this phone does not have. Room plan works without one, and shows your room in 3D too.`;
}

type Props = { toolId: ToolId; onClose: () => void };

export function UnsupportedToolSheet({ toolId, onClose }: Props): ReactElement {
  const navigation = useRootNavigation();
  const { hasAr, depth } = useAppSelector(selectCapabilities);
  const tool = TOOL_CATALOGUE[toolId];
  const canCheckDepth = hasAr && depth === 'unknown' && tool.requirement === 'depth';

  function openDepthCheck(): void {
    onClose();
    navigation.navigate('DepthCheck');
  }

  return (
    <ConfirmationSheet
      title="Not supported on this device"
      message={getExplanation(tool, hasAr, canCheckDepth)}
      actions={canCheckDepth ? [{ label: 'Check this phone', onPress: openDepthCheck }] : []}
      cancelLabel={canCheckDepth ? 'Not now' : 'OK'}
      onCancel={onClose}
    />
  );
}
