import { ALL_PERMISSIONS_GRANTED } from '@dev/fakes/FakePermissions';

import type { PermissionStatus } from '@/platform/recording';

import { findPermissionStep, type StepHistory } from './permissionSteps';

const NOTHING_ASKED = {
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
    ['foreground', NOTHING_ASKED],
    ['background', { background: 'undetermined', motion: 'undetermined' }],
    ['motion', { motion: 'undetermined' }],
  ] as const)(
    'explains %s once the earlier permissions are granted',
    (kind, status) => {
      expect(findStep(status)).toEqual({ kind, denial: null });
    },
  );

  it('has no step when everything is granted', () => {
    expect(findStep({})).toBeNull();
  });

  it('asks for nothing more when location is skipped', () => {
    expect(findStep(NOTHING_ASKED, { foreground: 'skipped' })).toBeNull();
  });

  it('goes on to motion when "always" is skipped', () => {
    const step = findStep(
      { ...NOTHING_ASKED, foreground: 'granted' },
      { background: 'skipped' },
    );

    expect(step).toEqual({ kind: 'motion', denial: null });
  });

  it('offers the system settings after a refusal, even when Android would prompt again', () => {
    expect(findStep(NOTHING_ASKED, { foreground: 'asked' })).toEqual({
      kind: 'foreground',
      denial: 'foreground',
    });
  });

  it.each([
    ['approximate', { isPrecise: false }],
    ['locationOff', { isLocationEnabled: false }],
  ])(
    'names the blocker %s although the permission is granted',
    (denial, status) => {
      expect(findStep(status)).toEqual({ kind: 'foreground', denial });
    },
  );

  it('does not bring up a motion permission that was denied on an earlier visit', () => {
    expect(findStep({ motion: 'denied' })).toBeNull();
  });
});
