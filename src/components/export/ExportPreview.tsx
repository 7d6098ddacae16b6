/** The picture that an image export captures. A tall one is cut short here, to keep the options in view. */
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useIsScreenShort } from '@/hooks/useIsScreenShort';
import { PaletteContext, usePalette } from '@/hooks/usePalette';
import { LIGHT_PALETTE } from '@/theme/palettes';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';

// A tall screen shows the picture and its main value; a short one shows only the picture.
const MAX_HEIGHT_FRACTION = { tall: 0.55, short: 0.4 };

type Props = { viewRef: RefObject<View | null>; children: ReactNode };

export function ExportPreview({ viewRef, children }: Props): ReactElement {
  const heightFraction = MAX_HEIGHT_FRACTION[useIsScreenShort() ? 'short' : 'tall'];
  const maxHeight = useSafeAreaFrame().height * heightFraction;
  const { page } = usePalette();
  // Fading from transparent black would pass through grey on iOS.
  const fadeColors = [`${page}00`, page] as const;
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <View style={[styles.frame, { maxHeight }]}>
      <View
        ref={viewRef}
        collapsable={false}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        style={styles.content}
      >
        <PaletteContext value={LIGHT_PALETTE}>{children}</PaletteContext>
      </View>
      {contentHeight > maxHeight && <LinearGradient colors={fadeColors} style={styles.fade} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners are rounded outside the captured view, so that the image stays rectangular.
  frame: { borderRadius: CORNER_RADIUS.lg, overflow: 'hidden' },
  content: { backgroundColor: LIGHT_PALETTE.card },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SPACING_SCALE.xxl },
});
