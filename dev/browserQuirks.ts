/** Makes react-native-web behave like a phone where the preview would otherwise mislead. */
import { TextInput } from 'react-native';

// react-native-web ignores `thumbColor` while a switch is on, and paints the thumb teal.
const SWITCH_THUMB_RULE =
  '[style*="background-color: rgb(0, 150, 136)"] { background-color: white !important }';

export function correctBrowserQuirks(): void {
  // The bottom sheet's input calls this React Native API, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // A browser scrolls even a clipped view to reveal a focused field, which displaces an opening sheet.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
        target.scrollTop = 0;
    },
    { capture: true },
  );

  document.head.appendChild(document.createElement('style')).append(SWITCH_THUMB_RULE);
}
