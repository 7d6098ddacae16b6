import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { toastHidden } from '@/store/toastSlice';
import { DARK_PALETTE } from '@/theme/palettes';
import { BOX_SHADOWS, CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';
import { AppIcon } from './AppIcon';
import { ThemedText } from './ThemedText';

const CONFIRMATION_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;

export function ToastHost(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => dispatch(toastHidden()),
      toast.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <View style={[styles.host, { top: insets.top + SPACING_SCALE.sm }]}>
      {toast && (
        <Animated.View
          entering={FadeInUp}
          exiting={FadeOut}
          style={[styles.toast, { backgroundColor: palette.inverse }]}
        >
          <AppIcon
            name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
            color={toast.isError ? DARK_PALETTE.danger : DARK_PALETTE.success}
            size={20}
          />
          <ThemedText variant="label" color="onInverse" style={styles.message}>
            {toast.message}
          </ThemedText>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING_SCALE.lg,
    right: SPACING_SCALE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
    borderRadius: CORNER_RADIUS.lg,
    boxShadow: BOX_SHADOWS.floating,
  },
  message: { flexShrink: 1 },
});
