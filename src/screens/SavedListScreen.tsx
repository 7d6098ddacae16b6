import { useEffect, type ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabScreenLayout } from '@/components/ui/TabScreenLayout';
import { ThemedText } from '@/components/ui/ThemedText';
import { TOOL_CATALOGUE } from '@/config/tools';
import {
  describeMeasurement,
  getMeasurementToolId,
} from '@/domain/measurement/describeMeasurement';
import { formatQuantity } from '@/domain/units/quantity';
import { useAppDispatch, useAppSelector, useUnitFormat } from '@/hooks/storeHooks';
import { selectMeasurements } from '@/store/library/librarySelectors';
import { loadLibrary } from '@/store/library/loadLibrary';

export function SavedListScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const measurements = useAppSelector(selectMeasurements);
  const format = useUnitFormat();
  useEffect(() => void dispatch(loadLibrary()), [dispatch]);
  return (
    <TabScreenLayout title="Saved">
      <ScrollContent>
        <RowGroup>
          {measurements.map((measurement) => (
            <ListRow
              key={measurement.id}
              icon={TOOL_CATALOGUE[getMeasurementToolId(measurement)].icon}
              title={measurement.name}
              accessory={
                <ThemedText variant="value" color="accent">
                  {formatQuantity(describeMeasurement(measurement).headline.quantity, format)}
                </ThemedText>
              }
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </TabScreenLayout>
  );
}
