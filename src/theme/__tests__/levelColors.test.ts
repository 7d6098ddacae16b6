import {
  ACTIVE_TOGGLE_PALETTE,
  INSTRUMENT_COLORS,
  LEVEL_REACHED_PALETTE,
} from '@/theme/levelColors';
import { FIXED_COLORS } from '@/theme/palettes';
import { getContrastRatio } from '@dev/testing/contrast';

describe.each(['text', 'textMuted', 'accent'] as const)('%s on the green screen', (foreground) => {
  test.each(['page', 'card', 'fill', 'raisedFill'] as const)('is readable on %s', (background) => {
    expect(
      getContrastRatio(LEVEL_REACHED_PALETTE[foreground], LEVEL_REACHED_PALETTE[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([
  ['the check in the bubble', LEVEL_REACHED_PALETTE.onAccentFill, LEVEL_REACHED_PALETTE.accentFill],
  ['the adjustment on the green ground', FIXED_COLORS.white, INSTRUMENT_COLORS.levelGround],
  ['an active toggle', ACTIVE_TOGGLE_PALETTE.text, ACTIVE_TOGGLE_PALETTE.fill],
  ['a mark on a vial', FIXED_COLORS.ink, INSTRUMENT_COLORS.vialRim],
])('%s is readable', (_name, foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
});
