/** A top-down map of the corners so far, the aimed wall and the phone. */
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { createCirclePath, createLinePath } from '@/domain/overlay/screenGeometry';
import { createMapProjection } from '@/domain/room/captureMap';
import { useFrameValue } from '@/hooks/ar/useFrameValue';
import type { RoomCapture } from '@/hooks/room/useRoomCapture';
import { CAMERA_PALETTE, FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS } from '@/theme/tokens';
import { RoomPlanThumbnail } from './RoomPlanThumbnail';

const SCREEN_WIDTH_FRACTION = 0.27;
const CORNER_DOT_RADIUS = 2.5;
const PHONE_DOT_RADIUS = 4;

type Props = { capture: RoomCapture };

function WalkDrawing({ capture, size }: Props & { size: number }): ReactElement {
  const { tracker } = capture.session;
  const positions = capture.placement.drawablePositions;
  const { projectPosition, corners } = useMemo(() => {
    const projection = createMapProjection(positions, size);
    return { projectPosition: projection, corners: positions.map(projection) };
  }, [positions, size]);
  const aimedWallPath = useFrameValue(tracker, (frame) => {
    const corner = capture.getAimedCorner(frame);
    return corner && createLinePath([...corners.slice(-1), projectPosition(corner)]);
  });
  const phonePath = useFrameValue(tracker, ({ camera }) =>
    createCirclePath(projectPosition(camera.position), PHONE_DOT_RADIUS),
  );

  return (
    <Svg
      width={size}
      height={size}
      fill="none"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {aimedWallPath && <Path d={aimedWallPath} stroke={FIXED_COLORS.tape} strokeDasharray="1 4" />}
      <Path d={createLinePath(corners)} stroke={FIXED_COLORS.white} />
      <Path
        d={corners.map((corner) => createCirclePath(corner, CORNER_DOT_RADIUS)).join('')}
        fill={FIXED_COLORS.white}
      />
      {phonePath && <Path d={phonePath} fill={CAMERA_PALETTE.accent} />}
    </Svg>
  );
}

export function CaptureMap({ capture }: Props): ReactElement | null {
  const size = Math.round(useSafeAreaFrame().width * SCREEN_WIDTH_FRACTION);
  const plan = capture.closedValues?.roomPlan;
  if (!plan && capture.placement.drawablePositions.length === 0) return null;
  return (
    <View aria-hidden style={styles.map}>
      {plan ? (
        <RoomPlanThumbnail plan={plan} size={size} />
      ) : (
        <WalkDrawing capture={capture} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    alignSelf: 'flex-end',
    borderRadius: CORNER_RADIUS.md,
    backgroundColor: FIXED_COLORS.cameraControl,
    pointerEvents: 'none',
  },
});
