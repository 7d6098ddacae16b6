import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { FIXED_COLORS } from '@/theme/palettes';

type Props = { isTurned: boolean; isUpright: boolean; height: number };

/** The phone on its marked spot, seen from above, before or after the half turn. */
export function ReversalIllustration({ isTurned, isUpright, height }: Props): ReactElement {
  const palette = usePalette();
  const phoneDepth = isUpright ? 14 : 64;
  const top = -phoneDepth / 2;
  const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="-120 -80 240 160">
      <Rect
        x={-72}
        y={top - 8}
        width={144}
        height={phoneDepth + 16}
        rx={isUpright ? 13 : 18}
        fill={palette.accentTint}
        stroke={palette.accent}
        strokeWidth={1.5}
        strokeDasharray="5 5"
      />
      <G transform={`rotate(${isTurned ? 180 : 0})`}>
        <Rect
          x={-64}
          y={top}
          width={128}
          height={phoneDepth}
          rx={isUpright ? 6 : 12}
          fill={palette.inverse}
        />
        {!isUpright && (
          <>
            <Rect x={-60} y={-28} width={120} height={56} rx={9} fill={palette.accentFill} />
            <Rect x={-56} y={-9} width={5} height={18} rx={2.5} fill={FIXED_COLORS.ink} />
            <Path
              d="M14 0H-14M-4 -10L-14 0L-4 10"
              stroke={FIXED_COLORS.white}
              strokeWidth={4}
              {...lineProps}
            />
          </>
        )}
        <Circle cx={-64} r={isUpright ? 7 : 0} fill={FIXED_COLORS.tape} />
      </G>
      {isTurned &&
        [0, 180].map((rotationDeg) => (
          <Path
            key={rotationDeg}
            transform={`rotate(${rotationDeg})`}
            d="M-56 -54Q0 -88 56 -54M51 -67L56 -54L42 -53"
            stroke={palette.accent}
            strokeWidth={3}
            {...lineProps}
          />
        ))}
    </Svg>
  );
}
