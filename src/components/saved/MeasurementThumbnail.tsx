import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnnotatedScreenshot } from '@/components/export/AnnotatedScreenshot';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { TOOL_CATALOGUE } from '@/config/tools';
import { getMeasurementToolId } from '@/domain/measurement/describeMeasurement';
import type { Measurement } from '@/domain/measurement/measurement';

export const THUMBNAIL_SIZE = 64;

export function MeasurementThumbnail({ measurement }: { measurement: Measurement }): ReactElement {
  const { screenshotPath, overlay } = measurement;
  if (screenshotPath === null) {
    const { icon, tone } = TOOL_CATALOGUE[getMeasurementToolId(measurement)];
    return <TintedIcon icon={icon} tone={tone} size={THUMBNAIL_SIZE} />;
  }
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

const styles = StyleSheet.create({
  frame: { borderRadius: THUMBNAIL_SIZE * 0.3, overflow: 'hidden' },
});
