import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { ThemedText } from '@/components/ui/ThemedText';
import type { ToolId } from '@/config/routes';
import { TOOL_CATALOGUE } from '@/config/tools';
import type { ToolAccess } from '@/domain/entitlement/access';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { MOTION, SPACING_SCALE } from '@/theme/tokens';
import { ToolTile } from './ToolTile';

type Props = {
  title: string;
  toolIds: ToolId[];
  sectionIndex: number;
  getAccess: (toolId: ToolId) => ToolAccess;
  onOpenTool: (toolId: ToolId) => void;
};

export function ToolSection({
  title,
  toolIds,
  sectionIndex,
  getAccess,
  onOpenTool,
}: Props): ReactElement {
  const visibleToolIds = toolIds.filter((toolId) => getAccess(toolId) !== 'hidden');
  const cellWidth = useIsTextLarge() ? '100%' : '50%';
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION.entranceMs).delay(sectionIndex * MOTION.staggerMs)}
      style={styles.section}
    >
      <ThemedText role="heading" variant="heading">
        {title}
      </ThemedText>
      <View style={styles.grid}>
        {visibleToolIds.map((toolId) => (
          <View key={toolId} style={[styles.cell, { width: cellWidth }]}>
            <ToolTile
              tool={TOOL_CATALOGUE[toolId]}
              access={getAccess(toolId)}
              onPress={() => onOpenTool(toolId)}
            />
          </View>
        ))}
      </View>
    </Animated.View>
  );
}

const HALF_GAP = SPACING_SCALE.md / 2;

const styles = StyleSheet.create({
  section: { gap: SPACING_SCALE.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
