/** Freezes the screen behind the Save sheet on the picture that will be saved. */
import { Portal } from '@gorhom/portal';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  AnnotatedScreenshot,
  type ScreenshotStatus,
} from '@/components/export/AnnotatedScreenshot';
import type { MeasurementDraft } from '@/domain/measurement/draft';

type Props = {
  draft: MeasurementDraft;
  /** The photo library's copy, with the values drawn on it, is a capture of this view. */
  viewRef: RefObject<View | null>;
  isVisible: boolean;
  onSettled: (status: ScreenshotStatus) => void;
};

/** Mount it before the sheet: portals are stacked in the order in which they mount. */
export function ScreenshotBackdrop({ draft, viewRef, isVisible, onSettled }: Props): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const { screenshotPath, overlay } = draft;
  return (
    <Portal>
      {screenshotPath !== null && overlay !== null && (
        <View aria-hidden style={[styles.backdrop, !isVisible && styles.hidden]}>
          <View ref={viewRef} collapsable={false}>
            <AnnotatedScreenshot
              screenshotPath={screenshotPath}
              overlay={overlay}
              width={width}
              height={height}
              onSettled={onSettled}
            />
          </View>
        </View>
      )}
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0 },
  hidden: { opacity: 0 },
});
