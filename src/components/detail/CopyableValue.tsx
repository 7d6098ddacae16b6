import { setStringAsync } from 'expo-clipboard';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { PressableScale } from '@/components/ui/PressableScale';
import { useAppDispatch } from '@/hooks/storeHooks';
import { toastShown } from '@/store/toastSlice';

type Props = {
  /** Read by the screen reader in place of `children`. */
  description: string;
  valueText: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Copies `valueText` to the clipboard when it is pressed. */
export function CopyableValue({ description, valueText, style, children }: Props): ReactElement {
  const dispatch = useAppDispatch();

  async function copyValue(): Promise<void> {
    const wasCopied = await setStringAsync(valueText).catch(() => false);
    const message = wasCopied ? `Copied ${valueText}` : 'Could not copy';
    dispatch(toastShown({ message, isError: !wasCopied }));
  }

  return (
    <PressableScale
      aria-label={description}
      accessibilityHint="Copies the value"
      pressedScale={0.98}
      onPress={copyValue}
      style={style}
    >
      {children}
    </PressableScale>
  );
}
