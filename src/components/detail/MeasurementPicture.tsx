/** The plan or the screenshot of a measurement, with links to its plan editor and 3D viewer. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { RoomPlanPreview } from '@/components/room/RoomPlanPreview';
import { ActionButton } from '@/components/ui/ActionButton';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { Measurement } from '@/domain/measurement/measurement';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { hasModel } from '@/services/scan/modelSource';
import { SPACING_SCALE } from '@/theme/tokens';
import { ScreenshotCard } from './ScreenshotCard';

// Leaves the floor area visible without scrolling.
const PLAN_HEIGHT_FRACTION = 0.33;

export function MeasurementPicture({ measurement }: { measurement: Measurement }): ReactElement {
  const navigation = useRootNavigation();
  const { id: measurementId, roomPlan, screenshotPath, overlay } = measurement;
  const planHeight = Math.round(useSafeAreaFrame().height * PLAN_HEIGHT_FRACTION);
  const canViewModel = hasModel(measurement);
  return (
    <>
      {screenshotPath !== null && (
        <ScreenshotCard screenshotPath={screenshotPath} overlay={overlay} />
      )}
      {roomPlan && (
        <SurfaceCard style={styles.planCard}>
          <RoomPlanPreview plan={roomPlan} height={planHeight} />
        </SurfaceCard>
      )}
      {(roomPlan !== null || canViewModel) && (
        <View style={styles.links}>
          {roomPlan && (
            <ActionButton
              label="Open plan"
              icon="tool:floor-plan"
              variant="tinted"
              isCompact
              onPress={() => navigation.navigate('RoomPlan', { measurementId })}
              style={styles.link}
            />
          )}
          {canViewModel && (
            <ActionButton
              label="View in 3D"
              icon="tool:cube-outline"
              variant="tinted"
              isCompact
              onPress={() => navigation.navigate('ModelViewer', { measurementId })}
              style={styles.link}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  planCard: { padding: SPACING_SCALE.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_SCALE.md },
  link: { flexGrow: 1 },
});
