import type { ReactElement } from 'react';
import { PlanActions } from '@/components/room/PlanActions';
import { PlanCard } from '@/components/room/PlanCard';
import { PlanDetails } from '@/components/room/PlanDetails';
import { PlanSheets } from '@/components/room/PlanSheets';
import { LeaveConfirmation } from '@/components/save/LeaveConfirmation';
import { SaveSheet } from '@/components/save/SaveSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateMessage } from '@/components/ui/StateMessage';
import type { RootScreenProps } from '@/config/routes';
import { useRoomPlan } from '@/hooks/room/useRoomPlan';
import { useGoBack } from '@/hooks/useGoBack';

export function RoomPlanScreen({ route }: RootScreenProps<'RoomPlan'>): ReactElement {
  const goBack = useGoBack();
  const state = useRoomPlan(route.params);
  const { plan, measurement, saveFlow, openSheet } = state;

  if (!plan) {
    return (
      <ScreenLayout title="Room plan">
        <StateMessage
          icon="tool:floor-plan"
          tone="muted"
          title="This plan is gone"
          message="It was deleted or discarded."
          actions={[{ label: 'Go back', onPress: goBack }]}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={measurement?.name ?? 'New room'}
      trailing={
        <IconButton
          icon="share-outline"
          label="Export"
          onPress={() => openSheet({ kind: 'export' })}
        />
      }
      footer={
        measurement ? (
          <ActionButton label="Done" variant="tinted" onPress={goBack} />
        ) : (
          <ActionButton label="Save to project" onPress={saveFlow.openSheet} />
        )
      }
    >
      <ScrollContent>
        <PlanCard plan={plan} state={state} />
        <PlanActions onOpenSheet={openSheet} />
        <PlanDetails plan={plan} state={state} />
      </ScrollContent>
      <PlanSheets plan={plan} state={state} />
      <SaveSheet flow={saveFlow} />
      <LeaveConfirmation
        canKeepDraft
        hasUnsavedWork={state.hasUnsavedWork}
        onDiscard={saveFlow.discard}
      />
    </ScreenLayout>
  );
}
