/** The screenshot, cropped around its geometry, with a button that shows all of it. */
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AnnotatedScreenshot,
  type ScreenshotStatus,
} from '@/components/export/AnnotatedScreenshot';
import { IconButton } from '@/components/ui/IconButton';
import { getPreferredHeight } from '@/domain/export/screenshotLayout';
import type { ScreenOverlay } from '@/domain/overlay/screenOverlay';
import { FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';
import { ZoomableView } from './ZoomableView';

// Leaves the value visible without scrolling.
const MAX_HEIGHT_FRACTION = 0.42;
const PLACEHOLDER_HEIGHT = 140;
const BUTTON_COLORS = { color: FIXED_COLORS.white, backgroundColor: FIXED_COLORS.cameraControl };

type Props = { screenshotPath: string; overlay: ScreenOverlay | null };

function FullScreenViewer({
  onClose,
  ...screenshot
}: Props & { onClose: () => void }): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <StatusBar hidden />
        <ZoomableView size={{ width, height }} label="Full screenshot">
          <AnnotatedScreenshot {...screenshot} width={width} height={height} />
        </ZoomableView>
        <View style={[styles.closeButton, { top: insets.top + SPACING_SCALE.sm }]}>
          <IconButton icon="close" label="Close" onPress={onClose} {...BUTTON_COLORS} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

export function ScreenshotCard(screenshot: Props): ReactElement {
  const frame = useSafeAreaFrame();
  const [status, setStatus] = useState<ScreenshotStatus>('loading');
  const [isFullScreen, setIsFullScreen] = useState(false);
  const width = frame.width - 2 * SPACING_SCALE.lg;
  const isMissing = status === 'missing';
  const pictureHeight = Math.min(
    getPreferredHeight(screenshot.overlay, width),
    Math.round(frame.height * MAX_HEIGHT_FRACTION),
  );
  const height = isMissing ? PLACEHOLDER_HEIGHT : pictureHeight;

  return (
    <View style={styles.card}>
      <ZoomableView
        size={{ width, height }}
        label={isMissing ? 'Screenshot not available' : 'Screenshot'}
      >
        <AnnotatedScreenshot {...screenshot} width={width} height={height} onSettled={setStatus} />
      </ZoomableView>
      {!isMissing && (
        <View style={styles.expandButton}>
          <IconButton
            icon="tool:arrow-expand"
            label="View full screen"
            onPress={() => setIsFullScreen(true)}
            {...BUTTON_COLORS}
          />
        </View>
      )}
      {isFullScreen && <FullScreenViewer {...screenshot} onClose={() => setIsFullScreen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS.lg, overflow: 'hidden' },
  expandButton: { position: 'absolute', right: SPACING_SCALE.sm, bottom: SPACING_SCALE.sm },
  viewer: { flex: 1, backgroundColor: FIXED_COLORS.black },
  closeButton: { position: 'absolute', left: SPACING_SCALE.lg },
});
