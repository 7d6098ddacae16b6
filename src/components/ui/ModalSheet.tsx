/** A bottom sheet above the current route. Mount it to open it, and unmount it in `onClose`. */
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useIsScreenShort } from '@/hooks/useIsScreenShort';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, MOTION, SPACING_SCALE } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { SheetHandle } from './SheetHandle';
import { useIsSheetCovered } from './SheetHost';
import { ThemedText } from './ThemedText';

export const IsInsideSheetContext = createContext(false);

type Props = {
  title: string;
  /** Called by the close button, a drag, the backdrop and Android's back button. */
  onClose: () => void;
  /** Pass false while the sheet holds typed text, so that a stray drag or tap cannot close it. */
  closesOnGesture?: boolean;
  /**
   * Rendered through a portal, one commit late. Keep a text field's state in a component inside
   * `children`, or its cursor jumps.
   */
  children: ReactNode;
};

function SheetSurface({ title, onClose, closesOnGesture = true, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isCovered = useIsSheetCovered();
  const gap = useIsScreenShort() ? SPACING_SCALE.md : SPACING_SCALE.lg;
  const topInset = insets.top + SPACING_SCALE.sm;
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  useFocusedInputScroll(scrollViewRef, contentRef);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={closesOnGesture ? 'close' : 'none'}
      />
    ),
    [closesOnGesture],
  );

  return (
    <Animated.View
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      aria-label={title}
      onAccessibilityEscape={onClose}
      exiting={FadeOut.duration(MOTION.pressOutMs)}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        enablePanDownToClose={closesOnGesture}
        onClose={onClose}
        topInset={topInset}
        maxDynamicContentSize={frame.height - topInset}
        keyboardBlurBehavior="restore"
        backdropComponent={renderBackdrop}
        backgroundStyle={[
          styles.background,
          { backgroundColor: palette.page, borderColor: palette.border },
        ]}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, { gap, paddingBottom: insets.bottom + SPACING_SCALE.lg }]}
          >
            <View style={styles.header}>
              <ThemedText role="heading" variant="heading" style={styles.title}>
                {title}
              </ThemedText>
              <IconButton
                icon="close"
                label="Close"
                backgroundColor={palette.fill}
                onPress={onClose}
              />
            </View>
            <IsInsideSheetContext value>{children}</IsInsideSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

export function ModalSheet(props: Props): ReactElement {
  const isFocused = useIsFocused();
  const closeSheet = useEffectEvent(props.onClose);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    // A keyboard that an earlier field opened would cover this sheet.
    Keyboard.dismiss();
    return () => {
      subscription.remove();
      Keyboard.dismiss();
    };
  }, [isFocused]);

  return (
    <Portal>
      <SheetSurface {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: CORNER_RADIUS.xl,
    borderTopRightRadius: CORNER_RADIUS.xl,
    borderRadius: 0,
    // In dark mode the backdrop alone does not set the sheet apart from the page.
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
  },
  content: { paddingHorizontal: SPACING_SCALE.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.md },
  title: { flex: 1 },
});
