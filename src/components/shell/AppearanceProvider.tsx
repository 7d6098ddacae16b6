import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '@/hooks/storeHooks';
import { PaletteContext } from '@/hooks/usePalette';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palettes';

/** Provides the palette that the appearance setting selects. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const palette = scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
