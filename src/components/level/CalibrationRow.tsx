/** A Settings row that opens a calibration, with Reset beside it once there is one. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { ThemedText } from '@/components/ui/ThemedText';
import { TOOL_CATALOGUE } from '@/config/tools';
import { MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';

type Props = {
  toolId: 'level' | 'ruler';
  /** Null while the tool is not calibrated. */
  status: string | null;
  resetMessage: string;
  onOpen: () => void;
  onReset: () => void;
};

export function CalibrationRow({
  toolId,
  status,
  resetMessage,
  onOpen,
  onReset,
}: Props): ReactElement {
  const { title, icon, tone } = TOOL_CATALOGUE[toolId];
  const [isConfirming, setIsConfirming] = useState(false);
  const resetLabel = `Reset ${toolId} calibration`;

  function confirmReset(): void {
    setIsConfirming(false);
    onReset();
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          icon={icon}
          tone={tone}
          title={`${title} calibration`}
          caption={status ?? 'Not calibrated'}
          accessory={status === null ? undefined : false}
          onPress={onOpen}
        />
      </View>
      {status !== null && (
        <PressableScale
          aria-label={resetLabel}
          onPress={() => setIsConfirming(true)}
          style={styles.reset}
        >
          <ThemedText variant="label" color="danger">
            Reset
          </ThemedText>
        </PressableScale>
      )}
      {isConfirming && (
        <ConfirmationSheet
          title={`${resetLabel}?`}
          message={resetMessage}
          actions={[{ label: 'Reset', variant: 'destructive', onPress: confirmReset }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.sm },
  summary: { flex: 1 },
  reset: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
