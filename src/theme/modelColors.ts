/** Colours of 3D models and of the viewer's stage. They do not change with the appearance. */

export const MODEL_COLORS = {
  floor: '#C4A077',
  wall: '#EEF2F8',
  door: '#8C9AB0',
  window: '#A9D3FF',
  furniture: '#5B8FE8',
  scan: '#D9E0EA',
};

export const STAGE_COLORS = {
  background: '#111113',
  grid: '#2A2A2F',
  edge: '#FFFFFF',
  skyLight: '#FFFFFF',
  groundLight: '#93A3BF',
};
