/** A bubble and the ring that it fits inside exactly while the reading is level. */
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getTravelFraction } from '@/domain/level/levelIndication';
import { LEVEL_LIMIT_DEG } from '@/domain/level/levelReading';
import type { LevelSource } from '@/hooks/level/useLevel';
import { createCircleStyle } from './circleStyle';

/** The distance between the marks that enclose a bubble of `bubbleLength` at `angleDeg`. */
export function getMarkSpan(
  vialLength: number,
  bubbleLength: number,
  angleDeg = LEVEL_LIMIT_DEG,
): number {
  return bubbleLength + (vialLength - bubbleLength) * getTravelFraction(angleDeg);
}

type Props = Pick<LevelSource, 'indication'> & {
  vialDiameter: number;
  bubbleDiameter: number;
  bubbleStyle: ViewStyle;
  ringColor: string;
  children?: ReactNode;
};

export function BubbleTarget({
  indication,
  vialDiameter,
  bubbleDiameter,
  bubbleStyle,
  ringColor,
  children,
}: Props): ReactElement {
  const travel = (vialDiameter - bubbleDiameter) / 2;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = indication.get().bubbleOffset;
    return { transform: [{ translateX: x * travel }, { translateY: y * travel }] };
  });
  return (
    <>
      <Animated.View style={[createCircleStyle(bubbleDiameter), bubbleStyle, positionStyle]}>
        {children}
      </Animated.View>
      <View
        style={[
          createCircleStyle(getMarkSpan(vialDiameter, bubbleDiameter)),
          { borderWidth: 2.5, borderColor: ringColor },
        ]}
      />
    </>
  );
}
