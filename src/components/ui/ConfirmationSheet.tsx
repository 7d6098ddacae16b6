import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '@/theme/tokens';
import { ActionButton } from './ActionButton';
import { ModalSheet } from './ModalSheet';
import { ThemedText } from './ThemedText';

type Props = {
  title: string;
  message: string;
  actions: ComponentProps<typeof ActionButton>[];
  cancelLabel?: string;
  onCancel: () => void;
};

export function ConfirmationSheet({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onCancel,
}: Props): ReactElement {
  return (
    <ModalSheet title={title} onClose={onCancel}>
      <ThemedText color="textMuted">{message}</ThemedText>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
        <ActionButton label={cancelLabel} variant="neutral" onPress={onCancel} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING_SCALE.sm } });
