import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StateMessage } from '@/components/ui/StateMessage';
import { usePalette } from '@/hooks/usePalette';

type Props = { title: string; message: string; onRetry: () => void };

/** A full-screen failure that works without the navigator. */
export function RecoveryMessage({ title, message, onRetry }: Props): ReactElement {
  const palette = usePalette();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.page }]}>
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        message={message}
        actions={[{ label: 'Retry', onPress: onRetry }]}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
