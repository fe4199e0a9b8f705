import { ALL_PERMISSIONS_GRANTED } from '@dev/fakes/FakePermissions';

import type { PermissionStatus } from '@/platform/recording';

import { findPermissionStep, type StepHistory } from './permissionSteps';

const ALL_UNDETERMINED = {
  foreground: 'undetermined',
  background: 'undetermined',
  motion: 'undetermined',
} as const;

function findStep(
  status: Partial<PermissionStatus>,
  history: StepHistory = {},
) {
  return findPermissionStep({ ...ALL_PERMISSIONS_GRANTED, ...status }, history);
}

describe('findPermissionStep', () => {
  it.each([
    ['foreground', ALL_UNDETERMINED],
    ['background', { background: 'undetermined', motion: 'undetermined' }],
    ['motion', { motion: 'undetermined' }],
  ] as const)(
    'returns the %s step when the preceding permissions are granted',
    (kind, status) => {
      expect(findStep(status)).toEqual({ kind, denial: null });
    },
  );

  it('returns null when all permissions are granted', () => {
    expect(findStep({})).toBeNull();
  });

  it('returns null when the foreground step was skipped', () => {
    expect(findStep(ALL_UNDETERMINED, { foreground: 'skipped' })).toBeNull();
  });

  it('returns the motion step when the background step was skipped', () => {
    const step = findStep(
      { ...ALL_UNDETERMINED, foreground: 'granted' },
      { background: 'skipped' },
    );

    expect(step).toEqual({ kind: 'motion', denial: null });
  });

  it('returns a denial after a rejected prompt, although the state is undetermined', () => {
    expect(findStep(ALL_UNDETERMINED, { foreground: 'asked' })).toEqual({
      kind: 'foreground',
      denial: 'foreground',
    });
  });

  it.each([
    ['approximate', { isPrecise: false }],
    ['locationOff', { isLocationEnabled: false }],
  ])(
    'returns the denial %s when the foreground permission is granted',
    (denial, status) => {
      expect(findStep(status)).toEqual({ kind: 'foreground', denial });
    },
  );

  it('returns null when motion was denied before the screen was mounted', () => {
    expect(findStep({ motion: 'denied' })).toBeNull();
  });
});
