import { LABEL_STYLES } from '@/domain/overlay/overlayShapes';
import { getContrastRatio } from '@dev/testing/contrast';
import { CAMERA_PALETTE, DARK_PALETTE, FIXED_COLORS, LIGHT_PALETTE } from '../palettes';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_ROLES = ['text', 'textMuted', 'accent', 'success', 'plan', 'warning', 'danger'];

const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap((role) => [
    [role, 'page'],
    [role, 'card'],
  ]),
  ...['success', 'plan', 'warning', 'danger'].map((role) => [role, `${role}Tint`]),
  ['text', 'fill'],
  ['textMuted', 'fill'],
  ['text', 'raisedFill'],
  ['onAccentTint', 'accentTint'],
  ['onAccentFill', 'accentFill'],
  ['onAccentFill', 'dangerFill'],
  ['onInverse', 'inverse'],
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
  ['camera', CAMERA_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(ROLE_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

describe('over a white wall', () => {
  test.each(Object.entries(LABEL_STYLES))(
    'the %s label has a contrast of at least 4.5',
    (_name, { color, backgroundColor }) => {
      expect(getContrastRatio(color, backgroundColor, FIXED_COLORS.white)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test('the muted line of the hint has a contrast of at least 4.5', () => {
    expect(
      getContrastRatio(CAMERA_PALETTE.textMuted, FIXED_COLORS.cameraControl, FIXED_COLORS.white),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
