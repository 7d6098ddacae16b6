import type Ionicons from '@expo/vector-icons/Ionicons';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type ActionIconName = keyof typeof Ionicons.glyphMap;
export type ToolIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or a MaterialCommunityIcons name prefixed with `tool:`. */
export type IconName = ActionIconName | `tool:${ToolIconName}`;
