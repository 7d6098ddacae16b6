import { TOOL_CATALOGUE } from '@/config/tools';
import {
  getRemainingExportCount,
  getRemainingSaveCount,
  getToolAccess,
  hasProAccess,
  type DeviceCapabilities,
} from '../access';
import { createEntitlement } from '../entitlement';

const VERIFIED_AT_MS = 1_800_000_000_000;
const LIDAR_PHONE: DeviceCapabilities = { hasAr: true, depth: 'mesh', hasTorch: true };

describe('hasProAccess', () => {
  test.each([
    ['holds 1 ms before 7 days, past expiresAt', 1_800_086_400_000, 1_800_604_799_999, true],
    ['ends at 7 days, before expiresAt', 1_825_920_000_000, 1_800_604_800_000, false],
    ['tolerates a clock rollback of 24 h', 1_802_592_000_000, 1_799_913_600_000, true],
    ['ends on a larger clock rollback', 1_802_592_000_000, 1_799_913_599_999, false],
  ])('%s', (_description, expiresAt, nowMs, expected) => {
    const entitlement = createEntitlement('ios_store', 'active', { expiresAt });

    expect(hasProAccess({ ...entitlement, lastVerifiedAt: VERIFIED_AT_MS }, nowMs)).toBe(expected);
  });

  test.each([
    ['none', false],
    ['trial', true],
    ['active', true],
    ['grace', true],
    ['expired', false],
  ] as const)('for the state %s is %s', (state, expected) => {
    const cached = { ...createEntitlement('ios_store', state), lastVerifiedAt: VERIFIED_AT_MS };

    expect(hasProAccess(cached, VERIFIED_AT_MS)).toBe(expected);
  });

  test('is false without a cache', () => {
    expect(hasProAccess(null, VERIFIED_AT_MS)).toBe(false);
  });
});

describe('getToolAccess', () => {
  test('locks exactly the four PRO tools for a free user', () => {
    const lockedTitles = Object.values(TOOL_CATALOGUE)
      .filter((tool) => getToolAccess(tool, LIDAR_PHONE, false) === 'locked')
      .map(({ title }) => title);

    expect(lockedTitles).toEqual(['Room plan', 'TV size', '3D room', '3D scanner']);
  });

  test('opens a PRO tool for a subscriber', () => {
    expect(getToolAccess(TOOL_CATALOGUE.scanner, LIDAR_PHONE, true)).toBe('available');
  });

  test('ranks unsupported above locked', () => {
    const capabilities = { ...LIDAR_PHONE, depth: 'none' } as const;

    expect(getToolAccess(TOOL_CATALOGUE.room3d, capabilities, false)).toBe('unsupported');
  });

  test('hides Flashlight without a torch', () => {
    const capabilities = { ...LIDAR_PHONE, hasTorch: false };

    expect(getToolAccess(TOOL_CATALOGUE.flashlight, capabilities, false)).toBe('hidden');
  });
});

test.each([
  [19, false, 1],
  [20, false, 0],
  [25, false, 0],
  [25, true, Infinity],
])('savedCount %d with isPro %s leaves %d saves', (savedCount, isPro, expected) => {
  expect(getRemainingSaveCount(savedCount, isPro)).toBe(expected);
});

test.each([
  [2, false, 1],
  [3, false, 0],
  [3, true, Infinity],
])('monthExportCount %d with isPro %s leaves %d exports', (exportCount, isPro, expected) => {
  expect(getRemainingExportCount(exportCount, isPro)).toBe(expected);
});
