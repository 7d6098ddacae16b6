import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

// Leaves room above the input for its label.
const LABEL_CLEARANCE = 48;
// A sheet starts to make room for the keyboard only after the keyboard event.
const RESIZE_DELAY_MS = 300;

/** Once the keyboard is up, scrolls the focused input inside `contentRef` to the top. */
export function useFocusedInputScroll(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scrollToFocusedInput(): void {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      );
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      clearTimeout(timer);
      timer = setTimeout(scrollToFocusedInput, RESIZE_DELAY_MS);
    });
    return () => {
      subscription.remove();
      clearTimeout(timer);
    };
  }, [scrollViewRef, contentRef]);
}
