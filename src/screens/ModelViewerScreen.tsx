import type { ReactElement } from 'react';
import { DraftExportSheet } from '@/components/export/DraftExportSheet';
import { MeasurementExportSheet } from '@/components/export/MeasurementExportSheet';
import { LeaveConfirmation } from '@/components/save/LeaveConfirmation';
import { SaveSheet } from '@/components/save/SaveSheet';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { ModelViewer } from '@/components/viewer/ModelViewer';
import type { RootScreenProps } from '@/config/routes';
import { useGoBack } from '@/hooks/useGoBack';
import { useModelViewer } from '@/hooks/viewer/useModelViewer';
import { hasModel } from '@/services/scan/modelSource';

export function ModelViewerScreen({ route }: RootScreenProps<'ModelViewer'>): ReactElement {
  const goBack = useGoBack();
  const viewer = useModelViewer(route.params);
  const { measurement, draft, values, saveFlow } = viewer;
  const { picture, closeSheet } = viewer.viewExport;

  if (!values) {
    return (
      <ScreenLayout title="3D view">
        <StateMessage
          icon="tool:cube-off-outline"
          tone="muted"
          title="This model is gone"
          message="It was deleted or discarded."
          actions={[{ label: 'Go back', onPress: goBack }]}
        />
      </ScreenLayout>
    );
  }

  const title = measurement?.name ?? (values.roomPlan ? 'New room' : 'New scan');
  return (
    <>
      {hasModel(values) ? (
        <ModelViewer title={title} viewer={viewer} values={values} />
      ) : (
        <ScreenLayout title={title}>
          <StateMessage
            icon="tool:arrow-expand-vertical"
            tone="plan"
            title="No ceiling height"
            message="Add one to the plan to see this room in 3D."
            actions={[{ label: 'Edit plan', onPress: viewer.openPlan }]}
          />
        </ScreenLayout>
      )}
      {picture && draft && (
        <DraftExportSheet draft={{ ...draft, ...picture }} onClose={closeSheet} />
      )}
      {picture && measurement && (
        <MeasurementExportSheet
          measurement={{ ...measurement, ...picture }}
          mode="export"
          onClose={closeSheet}
        />
      )}
      <SaveSheet flow={saveFlow} />
      <LeaveConfirmation
        canKeepDraft
        hasUnsavedWork={viewer.hasUnsavedWork}
        onDiscard={saveFlow.discard}
      />
    </>
  );
}
