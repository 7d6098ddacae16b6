import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type Props = { hasUnsavedWork: boolean; onDiscard: () => void };

/** Asks before the screen is removed with unsaved work. */
export function LeaveConfirmation({ hasUnsavedWork, onDiscard }: Props): ReactElement | null {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const leaveScreen = (): void => {
    setBlockedAction(null);
    onDiscard();
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmationSheet
      title="Leave without saving?"
      message="What you measured here will be lost."
      actions={[{ label: 'Discard', variant: 'destructive', onPress: leaveScreen }]}
      cancelLabel="Keep measuring"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
