/** The press feedback that every control shares: scale, opacity and a light haptic. */
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '@/hooks/useServices';
import { MOTION } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.4;

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
  /** Turn off where vibration would disturb a sensor reading. */
  hasHaptic?: boolean;
  children: ReactNode;
};

export function PressableScale({
  onPress,
  onPressIn,
  style,
  pressedScale = MOTION.pressedScale,
  hasHaptic = true,
  disabled,
  ...pressableProps
}: Props): ReactElement {
  const { haptics } = useServices();
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : interpolate(pressProgress.get(), [0, 1], [1, MOTION.pressedOpacity]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, { duration: MOTION.pressInMs }));
        onPressIn?.(event);
      }}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: MOTION.pressOutMs }))}
      onPress={() => {
        if (hasHaptic) haptics.play('press');
        onPress();
      }}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
