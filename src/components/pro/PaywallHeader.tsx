/** The gradient header. It does not scroll, so Close is always in reach. */
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { FIXED_COLORS } from '@/theme/palettes';
import { PAYWALL_COLORS } from '@/theme/paywallColors';
import { MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';
import { RoomIllustration } from './RoomIllustration';

const ILLUSTRATION_SIZE = 124;

type Props = { message: string; isCompact: boolean; onClose: () => void };

export function PaywallHeader({ message, isCompact, onClose }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={PAYWALL_COLORS.gradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[
        styles.header,
        isCompact ? styles.compactHeader : styles.fullHeader,
        { paddingTop: insets.top + SPACING_SCALE.sm },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      {!isCompact && (
        <View style={[styles.illustration, { top: insets.top }]}>
          <RoomIllustration size={ILLUSTRATION_SIZE} />
        </View>
      )}
      <IconButton
        icon="close"
        label="Close"
        color={FIXED_COLORS.white}
        backgroundColor={PAYWALL_COLORS.closeButton}
        onPress={onClose}
      />
      <View style={isCompact && styles.compactText}>
        <ThemedText
          role="heading"
          variant={isCompact ? 'heading' : 'largeTitle'}
          color="onAccentFill"
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        >
          Truespan PRO
        </ThemedText>
        <ThemedText
          variant={isCompact ? 'caption' : 'body'}
          color="onAccentFill"
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        >
          {message}
        </ThemedText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING_SCALE.lg },
  fullHeader: { gap: SPACING_SCALE.xxxl, paddingBottom: SPACING_SCALE.lg },
  compactHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingBottom: SPACING_SCALE.md,
  },
  compactText: { flex: 1 },
  illustration: { position: 'absolute', right: SPACING_SCALE.md },
});
