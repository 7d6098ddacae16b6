/** The phone on its spot, before or after the half turn. */
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { FIXED_COLORS } from '@/theme/palettes';

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const PHONE_OUTLINE = { x: -64, y: -32, width: 128, height: 64, rx: 12 };

/** Seen from above. */
function FlatPhone({ isTurned }: { isTurned: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <>
      <Rect
        x={-72}
        y={-40}
        width={144}
        height={80}
        rx={18}
        fill={palette.accentTint}
        stroke={palette.accent}
        strokeWidth={1.5}
        strokeDasharray="5 5"
      />
      <G transform={`rotate(${isTurned ? 180 : 0})`}>
        <Rect {...PHONE_OUTLINE} fill={palette.inverse} />
        <Rect x={-60} y={-28} width={120} height={56} rx={9} fill={palette.accentFill} />
        <Rect x={-56} y={-9} width={5} height={18} rx={2.5} fill={FIXED_COLORS.ink} />
        <Path
          d="M14 0H-14M-4 -10L-14 0L-4 10"
          stroke={FIXED_COLORS.white}
          strokeWidth={4}
          {...LINE_PROPS}
        />
      </G>
      {isTurned &&
        [0, 180].map((rotationDeg) => (
          <Path
            key={rotationDeg}
            transform={`rotate(${rotationDeg})`}
            d="M-56 -54Q0 -88 56 -54M51 -67L56 -54L42 -53"
            stroke={palette.accent}
            strokeWidth={3}
            {...LINE_PROPS}
          />
        ))}
    </>
  );
}

/** Seen from the front, standing on a shelf with its back to the viewer. */
function TurnedUprightPhone(): ReactElement {
  const palette = usePalette();
  return (
    <G transform="translate(0 22)">
      <Rect x={-104} y={32} width={208} height={12} rx={4} fill={palette.outline} />
      <Rect {...PHONE_OUTLINE} fill={palette.accentFill} />
      <Rect x={32} y={-26} width={26} height={26} rx={7} fill={FIXED_COLORS.ink} />
      <Circle cx={45} cy={-13} r={6} stroke={FIXED_COLORS.white} strokeWidth={2} fill="none" />
      <Path
        d="M-26 -80C-70 -72 -52 -52 0 -52C52 -52 70 -72 26 -80M38 -86L26 -80L34 -69"
        stroke={palette.accent}
        strokeWidth={3}
        {...LINE_PROPS}
      />
    </G>
  );
}

type Props = { firstPose: 'flat' | 'upright' | undefined; height: number };

/** `firstPose` is the pose of the first reading, once it has been taken. */
export function ReversalIllustration({ firstPose, height }: Props): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="-120 -80 240 160">
      {firstPose === 'upright' ? (
        <TurnedUprightPhone />
      ) : (
        <FlatPhone isTurned={firstPose === 'flat'} />
      )}
    </Svg>
  );
}
