/** The shared image of one measurement: its picture, if it has one, above its values. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoomPlanPreview } from '@/components/room/RoomPlanPreview';
import { formatItemCaption, type ExportItem } from '@/domain/export/exportItem';
import { formatHeadlineDetail } from '@/domain/export/headlineDetail';
import { getPreferredHeight } from '@/domain/export/screenshotLayout';
import { getRoundingNote } from '@/domain/measurement/describeMeasurement';
import { formatQuantity } from '@/domain/units/quantity';
import { usePreviewWidth } from '@/hooks/export/usePreviewWidth';
import { useUnitFormat } from '@/hooks/storeHooks';
import { SPACING_SCALE } from '@/theme/tokens';
import { AnnotatedScreenshot, type ScreenshotStatus } from './AnnotatedScreenshot';
import { ValuesCard } from './ValuesCard';

type Props = {
  item: ExportItem;
  screenshotPath: string | null;
  onScreenshotSettled: (status: ScreenshotStatus) => void;
};

export function MeasurementCard({
  item,
  screenshotPath,
  onScreenshotSettled,
}: Props): ReactElement {
  const format = useUnitFormat();
  const width = usePreviewWidth();
  const { measurement, headline, rows } = item;
  return (
    <ValuesCard
      title={measurement.name}
      caption={formatItemCaption(item)}
      headline={{
        label: headline.label,
        value: formatQuantity(headline.quantity, format),
        detail: formatHeadlineDetail(headline, format),
      }}
      rows={rows.map(({ label, quantity }) => ({ label, value: formatQuantity(quantity, format) }))}
      footnote={getRoundingNote(measurement, format)}
      picture={
        screenshotPath === null ? (
          measurement.roomPlan && (
            <View style={styles.plan}>
              <RoomPlanPreview plan={measurement.roomPlan} />
            </View>
          )
        ) : (
          <AnnotatedScreenshot
            screenshotPath={screenshotPath}
            overlay={measurement.overlay}
            width={width}
            height={getPreferredHeight(measurement.overlay, width)}
            onSettled={onScreenshotSettled}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ plan: { padding: SPACING_SCALE.md } });
