import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ActionIconName, IconName, ToolIconName } from '@/config/icons';

const TOOL_PREFIX = 'tool:';

type Props = { name: IconName; color: string; size?: number };

/** Decorative: the control that contains it carries the label. */
export function AppIcon({ name, color, size = 22 }: Props): ReactElement {
  if (name.startsWith(TOOL_PREFIX)) {
    return (
      <MaterialCommunityIcons
        aria-hidden
        name={name.slice(TOOL_PREFIX.length) as ToolIconName}
        color={color}
        size={size}
      />
    );
  }
  return <Ionicons aria-hidden name={name as ActionIconName} color={color} size={size} />;
}
