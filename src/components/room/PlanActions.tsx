import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import type { IconName } from '@/config/icons';
import type { PlanSheet } from '@/hooks/room/useRoomPlan';
import { SPACING_SCALE } from '@/theme/tokens';

const ACTIONS: { label: string; icon: IconName; sheet: PlanSheet }[] = [
  {
    label: 'Door',
    icon: 'tool:door',
    sheet: { kind: 'opening', openingKind: 'door', opening: null },
  },
  {
    label: 'Window',
    icon: 'tool:window-closed-variant',
    sheet: { kind: 'opening', openingKind: 'window', opening: null },
  },
  {
    label: 'Ceiling',
    icon: 'tool:arrow-expand-vertical',
    sheet: { kind: 'ceiling', leadsToViewer: false },
  },
];

/** The buttons that add a door, a window or the ceiling height. */
export function PlanActions({
  onOpenSheet,
}: {
  onOpenSheet: (sheet: PlanSheet) => void;
}): ReactElement {
  return (
    <View style={styles.actions}>
      {ACTIONS.map(({ label, icon, sheet }) => (
        <ActionButton
          key={label}
          label={label}
          icon={icon}
          variant="tinted"
          isCompact
          onPress={() => onOpenSheet(sheet)}
          style={styles.action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_SCALE.sm },
  action: {
    flexGrow: 1,
    minHeight: 48,
    paddingHorizontal: SPACING_SCALE.xs,
    gap: SPACING_SCALE.xs,
  },
});
