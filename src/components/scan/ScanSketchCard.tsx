/** What has been scanned, from above, with the phone's position and direction. */
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { getCameraHeading } from '@/domain/scan/scanCoverage';
import { toDegrees } from '@/domain/geometry/scalar';
import { drawScanSketch, type ScanSketch } from '@/domain/scan/scanSketch';
import { useFrameValue } from '@/hooks/ar/useFrameValue';
import type { ArTracker } from '@/services/ar/arTracker';
import type { ScanSurvey } from '@/services/scan/scanRecorder';
import { CAMERA_PALETTE, FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS } from '@/theme/tokens';

const SKETCH_SIZE = 116;
const HEADING_STEP_DEG = 5;
// Points along the x axis.
const VIEW_CONE_PATH = 'M0 0L19 -8A21 21 0 0 1 19 8Z';

type MarkerProps = { tracker: ArTracker; sketch: ScanSketch };

function CameraMarker({ tracker, sketch }: MarkerProps): ReactElement | null {
  const transform = useFrameValue(tracker, ({ camera }) => {
    const { x, y } = sketch.toSketchPoint(camera.position);
    const heading = getCameraHeading(camera);
    const stepCount = Math.round(toDegrees(Math.atan2(heading.z, heading.x)) / HEADING_STEP_DEG);
    return `translate(${Math.round(x)} ${Math.round(y)}) rotate(${stepCount * HEADING_STEP_DEG})`;
  });
  if (transform === null) return null;
  return (
    <G transform={transform}>
      <Path d={VIEW_CONE_PATH} fill={FIXED_COLORS.tape} fillOpacity={0.4} />
      <Circle r={4} fill={FIXED_COLORS.tape} />
    </G>
  );
}

type Props = { survey: ScanSurvey; tracker: ArTracker; showsCamera: boolean };

export function ScanSketchCard({ survey, tracker, showsCamera }: Props): ReactElement {
  const sketch = useMemo(
    () => drawScanSketch(survey.map, survey.cameraPosition, SKETCH_SIZE),
    [survey],
  );
  return (
    <View accessible role="img" aria-label="Sketch of what is scanned" style={styles.card}>
      <Svg width={SKETCH_SIZE} height={SKETCH_SIZE}>
        <Path
          d={sketch.floorPath}
          stroke={CAMERA_PALETTE.raisedFill}
          strokeWidth={1.6 * sketch.cellSize}
          strokeLinecap="round"
        />
        <Path
          d={sketch.wallPath}
          stroke={FIXED_COLORS.white}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {showsCamera && <CameraMarker tracker={tracker} sketch={sketch} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-start',
    borderRadius: CORNER_RADIUS.lg,
    overflow: 'hidden',
    backgroundColor: CAMERA_PALETTE.card,
    pointerEvents: 'none',
  },
});
