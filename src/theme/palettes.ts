/** Colour roles for the light and dark appearances, and for controls drawn over the camera. */

export const LIGHT_PALETTE = {
  isDark: false,
  page: '#F2F2F7',
  card: '#FFFFFF',
  fill: '#E6E9F0',
  raisedFill: '#FFFFFF',
  border: '#E2E8F0',
  outline: '#8593A8',
  text: '#0F172A',
  textMuted: '#566883',
  accent: '#2563EB',
  accentTint: '#DDE7FB',
  onAccentTint: '#1D4ED8',
  accentFill: '#2563EB',
  onAccentFill: '#FFFFFF',
  success: '#0A7753',
  successTint: '#E1F1EB',
  plan: '#9A2FCF',
  planTint: '#F5E8FB',
  warning: '#8F5A04',
  warningTint: '#FFF1DC',
  danger: '#CC1111',
  dangerTint: '#FDE8E8',
  dangerFill: '#DD1313',
  inverse: '#0F172A',
  onInverse: '#FFFFFF',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorRole = Exclude<keyof Palette, 'isDark'>;

/** A colour role that has a matching `<role>Tint` background. */
export type Tone = 'accent' | 'success' | 'plan' | 'warning' | 'danger';

export const DARK_PALETTE: Palette = {
  isDark: true,
  page: '#111113',
  card: '#1C1C1F',
  fill: '#29292D',
  raisedFill: '#48484D',
  border: '#323236',
  outline: '#707078',
  text: '#FFFFFF',
  textMuted: '#A0A0A7',
  accent: '#409CFF',
  accentTint: '#1A2B42',
  onAccentTint: '#6CB4FF',
  accentFill: '#2563EB',
  onAccentFill: '#FFFFFF',
  success: '#30D158',
  successTint: '#1C3025',
  plan: '#CB7AF5',
  planTint: '#30233A',
  warning: '#FF9F0A',
  warningTint: '#372A19',
  danger: '#FF6B62',
  dangerTint: '#3A2021',
  dangerFill: '#DD1313',
  inverse: '#36363B',
  onInverse: '#FFFFFF',
};

export const CAMERA_PALETTE: Palette = {
  ...DARK_PALETTE,
  page: '#0B1120',
  card: '#161D2E',
  fill: '#2D3546',
  raisedFill: '#4B556A',
  border: '#323B4F',
  textMuted: '#B4C2E0',
  accent: '#6CB4FF',
};

/** Colours that do not change with the appearance. */
export const FIXED_COLORS = {
  tape: '#FFD60A',
  ink: '#0F172A',
  white: '#FFFFFF',
  black: '#000000',
  cameraScrim: 'rgba(0, 0, 0, 0.45)',
  cameraControl: 'rgba(15, 23, 42, 0.86)',
  overlayHalo: 'rgba(15, 23, 42, 0.45)',
  overlayAreaFill: 'rgba(255, 214, 10, 0.26)',
  overlayScreenFill: 'rgba(17, 21, 32, 0.94)',
};

export function getToneColors(
  palette: Palette,
  tone: Tone,
): { foreground: string; background: string } {
  return {
    foreground: tone === 'accent' ? palette.onAccentTint : palette[tone],
    background: palette[`${tone}Tint`],
  };
}
