/** The running camera with its overlay, top controls and bottom panel. */
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArTorchButton } from '@/components/flashlight/ArTorchButton';
import { DisplayWakeLock } from '@/components/ui/DisplayWakeLock';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { MaxFontScaleContext, ThemedText } from '@/components/ui/ThemedText';
import type { ArFrame } from '@/domain/ar/arTypes';
import type { OverlayScene } from '@/domain/overlay/overlayScene';
import { PaletteContext } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import { CAMERA_PALETTE, FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';
import { ArHint, type ArHintProps } from './ArHint';
import { ArOverlay } from './ArOverlay';

// The panel stops this far below the centre of the screen, so it never covers the reticle.
const RETICLE_CLEARANCE = 28;

export type ArCameraLayoutProps = ArHintProps & {
  title: string;
  buildScene: (frame: ArFrame) => OverlayScene;
  /** Pinned to the top of the panel. */
  panelHeader?: ReactNode;
  /** The bottom panel's content. It scrolls when it does not fit below the reticle. */
  panel: ReactNode;
  /** Pinned to the bottom of the panel. */
  controls?: ReactNode;
  /** Fills the screen beneath the controls, for gestures on the camera image. */
  gestureLayer?: ReactNode;
  /** Floats in the free area between the hint and the panel, aligned to its bottom. */
  floatingContent?: ReactNode;
  isMeshEnabled?: boolean;
};

export function ArCameraLayout({
  title,
  buildScene,
  panelHeader,
  panel,
  controls,
  gestureLayer,
  floatingContent,
  isMeshEnabled = false,
  ...hintProps
}: ArCameraLayoutProps): ReactElement {
  const { tracker, status, isCameraMounted } = hintProps.session;
  const { setHandle } = tracker;
  const { CameraView } = useServices().ar;
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const [freeArea, setFreeArea] = useState({ y: 0, height });
  const labelBounds = {
    x: SPACING_SCALE.sm,
    width: width - 2 * SPACING_SCALE.sm,
    y: freeArea.y + SPACING_SCALE.xs,
    height: freeArea.height - SPACING_SCALE.sm,
  };

  return (
    <PaletteContext value={CAMERA_PALETTE}>
      <DisplayWakeLock />
      <View style={styles.screen}>
        <View style={StyleSheet.absoluteFill}>
          {isCameraMounted && (
            <CameraView ref={setHandle} listener={tracker} isMeshEnabled={isMeshEnabled} />
          )}
        </View>
        {/* Keeps the white status bar readable against a ceiling. */}
        <LinearGradient
          colors={[FIXED_COLORS.cameraScrim, 'transparent']}
          style={[styles.scrim, { height: insets.top + MIN_TOUCH_SIZE }]}
        />
        <ArOverlay tracker={tracker} buildScene={buildScene} labelBounds={labelBounds} />
        {gestureLayer}
        <NavigationBar
          title={
            <View style={styles.titlePill}>
              <ThemedText
                role="heading"
                variant="subheading"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE.display}
              >
                {title}
              </ThemedText>
            </View>
          }
          trailing={<ArTorchButton isTracking={isCameraMounted && status.phase !== 'starting'} />}
        />
        <ArHint {...hintProps} />
        <View
          style={styles.freeArea}
          onLayout={({ nativeEvent }) => setFreeArea(nativeEvent.layout)}
        >
          {floatingContent}
        </View>
        <View
          style={[
            styles.panel,
            {
              maxHeight: height / 2 - RETICLE_CLEARANCE,
              paddingBottom: Math.max(insets.bottom, SPACING_SCALE.md),
            },
          ]}
        >
          <MaxFontScaleContext value={MAX_FONT_SCALE.heading}>
            {panelHeader && <View style={styles.panelContent}>{panelHeader}</View>}
            <ScrollView
              persistentScrollbar
              alwaysBounceVertical={false}
              contentContainerStyle={styles.panelContent}
            >
              {panel}
            </ScrollView>
            {controls}
          </MaxFontScaleContext>
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.black },
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  titlePill: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING_SCALE.lg,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: CAMERA_PALETTE.card,
  },
  freeArea: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: SPACING_SCALE.md,
    pointerEvents: 'box-none',
  },
  panel: {
    gap: SPACING_SCALE.sm,
    paddingTop: SPACING_SCALE.lg,
    borderTopLeftRadius: CORNER_RADIUS.xl,
    borderTopRightRadius: CORNER_RADIUS.xl,
    backgroundColor: CAMERA_PALETTE.card,
  },
  panelContent: { gap: SPACING_SCALE.sm, paddingHorizontal: SPACING_SCALE.lg },
});
