import type { PermissionStatus } from '@/platform/recording';
import {
  findLocationBlocker,
  type LocationBlocker,
} from '@/services/recording/PermissionService';

export const STEP_KINDS = ['foreground', 'background', 'motion'] as const;

export type StepKind = (typeof STEP_KINDS)[number];

/** `StepHistory` holds the outcome of each step since the screen was mounted. */
export type StepHistory = Partial<Record<StepKind, 'asked' | 'skipped'>>;

export interface PermissionStep {
  kind: StepKind;
  /** `denial` is non-null when the permission can be granted only in the system settings. */
  denial: LocationBlocker | 'motion' | null;
}

/** Returns null when `status` and `history` leave no `PermissionStep` to show. */
export function findPermissionStep(
  status: PermissionStatus,
  history: StepHistory,
): PermissionStep | null {
  const canPrompt = (kind: StepKind): boolean =>
    status[kind] === 'undetermined' && !history[kind];
  const blocker = findLocationBlocker(status);

  if (blocker !== null && blocker !== 'background') {
    // The `background` and `motion` permissions have no effect without `foreground`.
    if (history.foreground === 'skipped') return null;
    return {
      kind: 'foreground',
      denial: blocker === 'foreground' && canPrompt(blocker) ? null : blocker,
    };
  }
  if (blocker === 'background' && history.background !== 'skipped') {
    return {
      kind: 'background',
      denial: canPrompt('background') ? null : 'background',
    };
  }
  if (canPrompt('motion')) return { kind: 'motion', denial: null };
  const wasJustDenied =
    status.motion !== 'granted' && history.motion === 'asked';
  return wasJustDenied ? { kind: 'motion', denial: 'motion' } : null;
}
