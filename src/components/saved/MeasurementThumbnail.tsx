import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnnotatedScreenshot } from '@/components/export/AnnotatedScreenshot';
import { RoomPlanThumbnail } from '@/components/room/RoomPlanThumbnail';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { TOOL_CATALOGUE } from '@/config/tools';
import { getMeasurementToolId } from '@/domain/measurement/describeMeasurement';
import type { Measurement } from '@/domain/measurement/measurement';
import { usePalette } from '@/hooks/usePalette';

export const THUMBNAIL_SIZE = 64;

/** The screenshot, or else the room plan, or else the tool's icon. */
export function MeasurementThumbnail({ measurement }: { measurement: Measurement }): ReactElement {
  const palette = usePalette();
  const { screenshotPath, overlay, roomPlan } = measurement;
  if (screenshotPath !== null) {
    return (
      <View style={styles.frame}>
        <AnnotatedScreenshot
          screenshotPath={screenshotPath}
          overlay={overlay}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          isThumbnail
        />
      </View>
    );
  }
  if (roomPlan) {
    return (
      <View style={[styles.frame, { backgroundColor: palette.planTint }]}>
        <RoomPlanThumbnail plan={roomPlan} size={THUMBNAIL_SIZE} />
      </View>
    );
  }
  const { icon, tone } = TOOL_CATALOGUE[getMeasurementToolId(measurement)];
  return <TintedIcon icon={icon} tone={tone} size={THUMBNAIL_SIZE} />;
}

const styles = StyleSheet.create({
  frame: { borderRadius: THUMBNAIL_SIZE * 0.3, overflow: 'hidden' },
});
