import type { PermissionStatus } from '@/platform/recording';
import {
  findLocationBlocker,
  type LocationBlocker,
} from '@/services/recording/PermissionService';

export const STEP_KINDS = ['foreground', 'background', 'motion'] as const;

export type StepKind = (typeof STEP_KINDS)[number];

/** What the user did with each step on this visit. */
export type StepHistory = Partial<Record<StepKind, 'asked' | 'skipped'>>;

export interface PermissionStep {
  kind: StepKind;
  /** Set when only the system's settings can help; otherwise the step explains its prompt. */
  denial: LocationBlocker | 'motion' | null;
}

/** Null when there is nothing left to ask. */
export function findPermissionStep(
  status: PermissionStatus,
  history: StepHistory,
): PermissionStep | null {
  const canPrompt = (kind: StepKind): boolean =>
    status[kind] === 'undetermined' && !history[kind];
  const blocker = findLocationBlocker(status);

  if (blocker !== null && blocker !== 'background') {
    // The later permissions are of no use without this one.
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
