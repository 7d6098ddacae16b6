import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { toRadians } from '@/domain/geometry/scalar';

export const DIAL_TICK_LENGTH = 16;

function createTickPath(diameter: number, intervalDeg: number, length: number): string {
  const radius = diameter / 2;
  return Array.from({ length: 360 / intervalDeg }, (_, index) => {
    const angleRad = toRadians(index * intervalDeg);
    const formatPoint = (distance: number): string =>
      `${radius + distance * Math.cos(angleRad)} ${radius + distance * Math.sin(angleRad)}`;
    return `M${formatPoint(radius - 2)}L${formatPoint(radius - length)}`;
  }).join('');
}

/** A ring of ticks, 5° apart, at the top left of its parent. */
export function DialTicks({ diameter, color }: { diameter: number; color: string }): ReactElement {
  return (
    <View style={styles.ring}>
      <Svg width={diameter} height={diameter}>
        <Path d={createTickPath(diameter, 5, 8)} stroke={color} strokeWidth={1.25} />
        <Path d={createTickPath(diameter, 15, 12)} stroke={color} strokeWidth={1.25} />
        <Path
          d={createTickPath(diameter, 90, DIAL_TICK_LENGTH)}
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute', top: 0, left: 0 } });
