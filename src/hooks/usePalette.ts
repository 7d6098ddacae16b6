import { createContext, use } from 'react';
import { LIGHT_PALETTE, type Palette } from '@/theme/palettes';

/** Provide another palette to restyle a subtree, as the AR screens do with `CAMERA_PALETTE`. */
export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}
