/** Controls that several AR tools share. */
import type { ArControl } from './ArControlBar';

export function createAddPointControl(onPress: () => void, canPlace: boolean): ArControl {
  return { label: 'Add point', icon: 'add', isDisabled: !canPlace, onPress };
}

export function createRestartControl(onPress: () => void): ArControl {
  return { label: 'New', icon: 'refresh', onPress };
}

export function createCancelControl(onPress: () => void): ArControl {
  return { label: 'Cancel', icon: 'close', onPress };
}
