/** Colours of the level, ruler and flashlight instruments. */
import { DARK_PALETTE, FIXED_COLORS, LIGHT_PALETTE, type Palette } from './palettes';

/** The whole screen while the reading is level, in both appearances. */
export const LEVEL_REACHED_PALETTE: Palette = {
  ...DARK_PALETTE,
  page: '#0A7753',
  card: '#054F37',
  fill: '#054F37',
  raisedFill: '#02301F',
  border: '#4D9C80',
  outline: '#A5DBC6',
  textMuted: '#E1F7EE',
  accent: '#FFFFFF',
  accentFill: '#FFFFFF',
  onAccentFill: '#0A7753',
};

/** Turns a neutral button tape yellow, for a toggle that is on. */
export const ACTIVE_TOGGLE_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  fill: FIXED_COLORS.tape,
  text: FIXED_COLORS.ink,
};

export const INSTRUMENT_COLORS = {
  levelGround: '#086546',
  vialCenter: '#FFE977',
  vialRim: '#F2BE00',
  bubble: 'rgba(255, 255, 255, 0.82)',
  bubbleRim: '#8A6A00',

  rulerSpan: 'rgba(37, 99, 235, 0.12)',
  beam: '#FFF3B8',
};
