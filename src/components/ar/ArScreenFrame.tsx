/** The frame of every AR tool: the camera when it can run, otherwise the reason that it cannot. */
import type { ReactElement } from 'react';
import { LeaveConfirmation } from '@/components/save/LeaveConfirmation';
import { SaveSheet } from '@/components/save/SaveSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import type { ArSave } from '@/hooks/ar/useArSave';
import { ArBlockerMessage } from './ArBlockerMessage';
import { ArCameraLayout, type ArCameraLayoutProps } from './ArCameraLayout';

type Props = ArCameraLayoutProps & {
  /** Adds the Save sheet, and a confirmation before leaving with unsaved work. */
  save?: ArSave;
  /** Work other than placed points and saveable values, such as a typed length. */
  hasUnsavedInput?: boolean;
};

export function ArScreenFrame({
  save,
  hasUnsavedInput = false,
  ...layoutProps
}: Props): ReactElement {
  const { session, title, placement } = layoutProps;
  const hasPoints = placement !== undefined && placement.points.length > 0;
  return (
    <>
      {session.blocker === null ? (
        <ArCameraLayout {...layoutProps} />
      ) : (
        <ScreenLayout
          title={title}
          footer={
            save?.canSave && (
              <ActionButton
                label="Save what you measured"
                variant="tinted"
                onPress={save.openSheet}
                style={{ flex: 1 }}
              />
            )
          }
        >
          <ArBlockerMessage session={session} toolTitle={title} />
        </ScreenLayout>
      )}
      {save && (
        <>
          <SaveSheet flow={save.flow} />
          <LeaveConfirmation
            hasUnsavedWork={hasPoints || hasUnsavedInput || save.canSave}
            canKeepDraft={save.canSave}
            onDiscard={save.flow.discard}
          />
        </>
      )}
    </>
  );
}
