import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type Props = {
  hasUnsavedWork: boolean;
  /** Whether the work is stored as a draft, which Tools home then offers to save. */
  canKeepDraft?: boolean;
  onDiscard: () => void;
};

/** Asks before the screen is removed with unsaved work. */
export function LeaveConfirmation({
  hasUnsavedWork,
  canKeepDraft = false,
  onDiscard,
}: Props): ReactElement | null {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const leaveScreen = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  const discardWork = (): void => {
    onDiscard();
    leaveScreen();
  };

  return (
    <ConfirmationSheet
      title="Leave without saving?"
      message={
        canKeepDraft
          ? 'You can keep it on the Tools screen and save it later.'
          : 'What you measured here will be lost.'
      }
      actions={[
        ...(canKeepDraft
          ? [{ label: 'Keep for later', variant: 'tinted' as const, onPress: leaveScreen }]
          : []),
        { label: 'Discard', variant: 'destructive', onPress: discardWork },
      ]}
      cancelLabel="Keep measuring"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
