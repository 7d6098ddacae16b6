import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While a step within a tool runs, Android's back button cancels the step instead of the tool. */
export function useStepBackButton(isStepRunning: boolean, onCancel: () => void): void {
  const isFocused = useIsFocused();
  const cancelStep = useEffectEvent(onCancel);

  useEffect(() => {
    if (!isStepRunning || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      cancelStep();
      return true;
    });
    return () => subscription.remove();
  }, [isStepRunning, isFocused]);
}
