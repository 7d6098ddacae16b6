/** The tool catalogue. Tools home, the Paywall and the access rule all read it. */
import type { Tone } from '@/theme/palettes';
import type { IconName } from './icons';
import type { RootRoute, ToolId } from './routes';

export type HardwareRequirement = 'none' | 'torch' | 'ar' | 'depth' | 'mesh';

export type ToolDefinition = {
  title: string;
  caption: string;
  icon: IconName;
  tone: Tone;
  isPro: boolean;
  requirement: HardwareRequirement;
  route: RootRoute;
};

export const TOOL_CATALOGUE: Record<ToolId, ToolDefinition> = {
  tape: {
    title: 'Tape',
    caption: 'Point to point',
    icon: 'tool:tape-measure',
    tone: 'accent',
    isPro: false,
    requirement: 'ar',
    route: { name: 'Tape' },
  },
  ruler: {
    title: 'Ruler',
    caption: 'Small objects',
    icon: 'tool:ruler',
    tone: 'accent',
    isPro: false,
    requirement: 'none',
    route: { name: 'Ruler' },
  },
  height: {
    title: 'Height',
    caption: 'People and things',
    icon: 'tool:human-male-height',
    tone: 'accent',
    isPro: false,
    requirement: 'ar',
    route: { name: 'Height' },
  },
  area: {
    title: 'Area',
    caption: 'Floors and walls',
    icon: 'tool:vector-square',
    tone: 'accent',
    isPro: false,
    requirement: 'ar',
    route: { name: 'Area' },
  },
  level: {
    title: 'Level',
    caption: 'Shelves and frames',
    icon: 'tool:spirit-level',
    tone: 'success',
    isPro: false,
    requirement: 'none',
    route: { name: 'Level', params: { mode: 'level' } },
  },
  bubble: {
    title: 'Bubble',
    caption: 'Tilt on two axes',
    icon: 'tool:circle-double',
    tone: 'success',
    isPro: false,
    requirement: 'none',
    route: { name: 'Level', params: { mode: 'bubble' } },
  },
  surface: {
    title: 'Surface',
    caption: 'Tables, appliances',
    icon: 'tool:target',
    tone: 'success',
    isPro: false,
    requirement: 'none',
    route: { name: 'Level', params: { mode: 'surface' } },
  },
  flashlight: {
    title: 'Flashlight',
    caption: 'Light a dark corner',
    icon: 'tool:flashlight',
    tone: 'warning',
    isPro: false,
    requirement: 'torch',
    route: { name: 'Flashlight' },
  },
  roomPlan: {
    title: 'Room plan',
    caption: 'Walls and floor area',
    icon: 'tool:floor-plan',
    tone: 'plan',
    isPro: true,
    requirement: 'ar',
    route: { name: 'RoomCapture' },
  },
  tvSize: {
    title: 'TV size',
    caption: 'See it on your wall',
    icon: 'tool:television',
    tone: 'plan',
    isPro: true,
    requirement: 'ar',
    route: { name: 'TvSize' },
  },
  room3d: {
    title: '3D room',
    caption: 'Your room in 3D',
    icon: 'tool:cube',
    tone: 'plan',
    isPro: true,
    requirement: 'depth',
    route: { name: 'Scan', params: { mode: 'room' } },
  },
  scanner: {
    title: '3D scanner',
    caption: 'Scan any space',
    icon: 'tool:cube-scan',
    tone: 'plan',
    isPro: true,
    requirement: 'mesh',
    route: { name: 'Scan', params: { mode: 'mesh' } },
  },
};

export const TOOL_SECTIONS: { title: string; toolIds: ToolId[] }[] = [
  { title: 'Measure', toolIds: ['tape', 'ruler', 'height', 'area'] },
  { title: 'Level and light', toolIds: ['level', 'bubble', 'surface', 'flashlight'] },
  { title: 'Plan', toolIds: ['roomPlan', 'tvSize', 'room3d', 'scanner'] },
];
