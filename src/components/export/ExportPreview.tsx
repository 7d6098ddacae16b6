/** The picture that an image export captures. A tall one is cut short here, to keep the options in view. */
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PaletteContext } from '@/hooks/usePalette';
import { LIGHT_PALETTE } from '@/theme/palettes';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';

const MAX_HEIGHT_FRACTION = 0.55;
// Fading from transparent black would pass through grey on iOS.
const FADE_COLORS = [`${LIGHT_PALETTE.card}00`, LIGHT_PALETTE.card] as const;

type Props = { viewRef: RefObject<View | null>; children: ReactNode };

export function ExportPreview({ viewRef, children }: Props): ReactElement {
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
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
      {contentHeight > maxHeight && <LinearGradient colors={FADE_COLORS} style={styles.fade} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners are rounded outside the captured view, so that the image stays rectangular.
  frame: { borderRadius: CORNER_RADIUS.lg, overflow: 'hidden' },
  content: { backgroundColor: LIGHT_PALETTE.card },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SPACING_SCALE.xxl },
});
