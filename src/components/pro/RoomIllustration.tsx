/** An isometric room with a TV, a window and a measured wall. Decorative. */
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { FIXED_COLORS } from '@/theme/palettes';

const { white, tape, ink } = FIXED_COLORS;

export function RoomIllustration({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 140 140">
      <G fill={white} stroke={white} strokeWidth={1.5} strokeLinejoin="round">
        <Path d="M10 36 70 6v52L10 88Z" fillOpacity={0.1} />
        <Path d="M70 6l60 30v52L70 58Z" fillOpacity={0.2} />
        <Path d="M10 88l60-30 60 30-60 30Z" fillOpacity={0.32} />
        <Path d="M26 41l28-14v24L26 65ZM40 34v24" fillOpacity={0.3} />
        <Path d="M83 27l34 17v21L83 48Z" fill={ink} fillOpacity={0.75} />
        <Path d="M44 90l26-13 24 12-26 13Z" fillOpacity={0.25} strokeOpacity={0} />
      </G>
      <G fill={tape} stroke={tape} strokeWidth={2.5}>
        <Path d="M78 130l54-27" />
        <Circle cx={78} cy={130} r={2.5} />
        <Circle cx={132} cy={103} r={2.5} />
      </G>
    </Svg>
  );
}
