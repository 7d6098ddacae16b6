import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/usePalette';

/** Matches the status bar to the enclosing palette while this screen is focused. */
export function FocusedStatusBar(): ReactElement | null {
  const { isDark } = usePalette();
  return useIsFocused() ? <StatusBar style={isDark ? 'light' : 'dark'} /> : null;
}
