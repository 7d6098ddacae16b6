/** A model on its stage, or the reason that it cannot be shown. */
import { useMemo, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { getModelFrame } from '@/domain/viewer/modelFrame';
import { PaletteContext } from '@/hooks/usePalette';
import { useModelParts } from '@/hooks/viewer/useModelParts';
import type { ModelViewerState } from '@/hooks/viewer/useModelViewer';
import { DARK_PALETTE } from '@/theme/palettes';
import { ModelStage } from './ModelStage';
import { ViewerFooter } from './ViewerFooter';

type Props = { title: string; viewer: ModelViewerState; values: MeasurementValues };

export function ModelViewer({ title, viewer, values }: Props): ReactElement {
  const { roomPlan, valuesMm } = values;
  const { stageRef, viewExport } = viewer;
  const { parts, hasFailed, retryLoading } = useModelParts(values);
  const frame = useMemo(() => getModelFrame({ roomPlan, valuesMm }), [roomPlan, valuesMm]);

  if (hasFailed) {
    return (
      <ScreenLayout title={title}>
        <StateMessage
          icon="tool:cube-off-outline"
          tone="warning"
          title="Could not open the model"
          message="Its file is missing or damaged. The measured sizes are still saved."
          actions={[{ label: 'Retry', onPress: retryLoading }]}
        />
      </ScreenLayout>
    );
  }

  const exportButton = (
    <IconButton
      icon="share-outline"
      label="Export"
      isDisabled={!parts}
      onPress={viewExport.openSheet}
    />
  );
  return (
    <PaletteContext value={DARK_PALETTE}>
      <ModelStage
        ref={stageRef}
        parts={parts}
        frame={frame}
        header={<NavigationBar title={title} trailing={exportButton} />}
        footer={<ViewerFooter viewer={viewer} values={values} />}
      />
    </PaletteContext>
  );
}
