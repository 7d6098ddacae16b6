/** A stored screenshot with its overlay in the current unit, cropped around the geometry. */
import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayDrawing } from '@/components/overlay/OverlayDrawing';
import { AppIcon } from '@/components/ui/AppIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { layOutScreenshot, layOutThumbnail } from '@/domain/export/screenshotLayout';
import type { ScreenOverlay, ScreenSize } from '@/domain/overlay/screenOverlay';
import { useUnitFormat } from '@/hooks/storeHooks';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import { SPACING_SCALE } from '@/theme/tokens';

export type ScreenshotStatus = 'loading' | 'loaded' | 'missing';

type Props = ScreenSize & {
  screenshotPath: string;
  overlay: ScreenOverlay | null;
  isThumbnail?: boolean;
  onSettled?: (status: ScreenshotStatus) => void;
};

export function AnnotatedScreenshot({
  screenshotPath,
  overlay,
  width,
  height,
  isThumbnail = false,
  onSettled,
}: Props): ReactElement {
  const palette = usePalette();
  const format = useUnitFormat();
  const { fileStore } = useServices();
  // A path rather than a flag, because a list reuses this component for other screenshots.
  const [missingPath, setMissingPath] = useState<string | null>(null);
  const uri = useMemo(
    () => fileStore.resolveImageSource(fileStore.resolveDocumentUri(screenshotPath)),
    [fileStore, screenshotPath],
  );
  const { imageRect, shapes } = useMemo(
    () => (isThumbnail ? layOutThumbnail : layOutScreenshot)(overlay, { width, height }, format),
    [isThumbnail, overlay, width, height, format],
  );
  const frameStyle = [styles.frame, { width, height, backgroundColor: palette.fill }];

  if (missingPath === screenshotPath) {
    return (
      <View style={frameStyle}>
        <AppIcon name="image-outline" color={palette.textMuted} size={isThumbnail ? 24 : 40} />
        {!isThumbnail && (
          <ThemedText variant="label" color="textMuted">
            Screenshot not available
          </ThemedText>
        )}
      </View>
    );
  }

  return (
    <View style={frameStyle}>
      <Image
        testID="screenshot"
        source={{ uri }}
        recyclingKey={screenshotPath}
        // The default cache would keep a second copy on disk after the measurement is deleted.
        cachePolicy="memory"
        allowDownscaling={isThumbnail}
        onLoad={() => onSettled?.('loaded')}
        onError={() => {
          setMissingPath(screenshotPath);
          onSettled?.('missing');
        }}
        style={[
          styles.image,
          { left: imageRect.x, top: imageRect.y, width: imageRect.width, height: imageRect.height },
        ]}
      />
      <OverlayDrawing shapes={shapes} size={{ width, height }} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_SCALE.sm,
    overflow: 'hidden',
  },
  image: { position: 'absolute' },
});
