import { useState, type ReactElement } from 'react';
import { DetailsCard } from '@/components/detail/DetailsCard';
import { EditDetailsSheet } from '@/components/detail/EditDetailsSheet';
import { MeasurementPicture } from '@/components/detail/MeasurementPicture';
import { ValueCards } from '@/components/detail/ValueCards';
import { MeasurementExportSheet } from '@/components/export/MeasurementExportSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateMessage } from '@/components/ui/StateMessage';
import type { RootScreenProps } from '@/config/routes';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { scheduleMeasurementDeletion } from '@/store/library/measurementDeletion';
import { selectMeasurement } from '@/store/library/librarySelectors';

export function MeasurementDetailScreen({
  navigation,
  route,
}: RootScreenProps<'MeasurementDetail'>): ReactElement {
  const { measurementId } = route.params;
  const dispatch = useAppDispatch();
  const measurement = useAppSelector((state) => selectMeasurement(state, measurementId));
  const [sheet, setSheet] = useState<'edit' | 'export' | 'share' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const returnToList = (): void => navigation.popTo('Tabs', { screen: 'Saved' });

  function deleteAndReturn(): void {
    void dispatch(scheduleMeasurementDeletion(measurementId));
    returnToList();
  }

  if (!measurement) {
    return (
      <ScreenLayout title="Measurement">
        <StateMessage
          icon="trash-outline"
          tone="muted"
          title="This measurement was deleted"
          message="Your other measurements are in Saved."
          actions={[{ label: 'Go to Saved', onPress: returnToList }]}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={measurement.name}
      trailing={<IconButton icon="create-outline" label="Edit" onPress={() => setSheet('edit')} />}
      footer={
        <>
          <ActionButton
            label="Export"
            icon="download-outline"
            variant="tinted"
            onPress={() => setSheet('export')}
          />
          <ActionButton label="Share" icon="share-outline" onPress={() => setSheet('share')} />
        </>
      }
    >
      <ScrollContent>
        <MeasurementPicture measurement={measurement} />
        <ValueCards measurement={measurement} />
        <DetailsCard measurement={measurement} />
        <ActionButton
          label="Delete"
          icon="trash-outline"
          variant="plainDestructive"
          onPress={deleteAndReturn}
        />
      </ScrollContent>
      {sheet === 'edit' && <EditDetailsSheet measurement={measurement} onClose={closeSheet} />}
      {(sheet === 'export' || sheet === 'share') && (
        <MeasurementExportSheet measurement={measurement} mode={sheet} onClose={closeSheet} />
      )}
    </ScreenLayout>
  );
}
