import { useEffect, useEffectEvent, useState } from 'react';

import { showErrorToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { useFinishOnboarding } from '@/hooks/common/useFinishOnboarding';
import { useServices } from '@/hooks/common/useServices';

import {
  findPermissionStep,
  type PermissionStep,
  type StepHistory,
  type StepKind,
} from './permissionSteps';
import { useRecordingAccess } from './useRecordingAccess';

/** `STEP_LOCK_MS` exceeds the interval of a double tap, whose second tap would also skip the next step. */
const STEP_LOCK_MS = 500;

interface PermissionStepsState {
  /** `step` is null while the status loads, and after the last step. */
  step: PermissionStep | null;
  canSkip: boolean;
  /** `isLocked` is true for `STEP_LOCK_MS` after `skipStep`. */
  isLocked: boolean;
  isRequesting: boolean;
  requestPermission: (kind: StepKind) => void;
  skipStep: (kind: StepKind) => void;
  openSettings: () => void;
}

export function usePermissionSteps(): PermissionStepsState {
  const { status, openSettings } = useRecordingAccess();
  const { permissions, systemPermissions } = useServices();
  const { runCommand, isRunning } = useCommand();
  const [history, setHistory] = useState<StepHistory>({});
  const step = status ? findPermissionStep(status, history) : null;

  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), STEP_LOCK_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);

  const finishSteps = useEffectEvent(useFinishOnboarding());
  const isFinished = status !== undefined && step === null;
  useEffect(() => {
    if (isFinished) finishSteps();
  }, [isFinished]);

  async function requestPermission(kind: StepKind): Promise<void> {
    const result = await permissions.requestPermission(kind);
    if (result[kind] !== 'granted')
      setHistory((current) => ({ ...current, [kind]: 'asked' }));
  }

  return {
    step,
    canSkip: Boolean(step?.denial) || systemPermissions.canDeclineBeforePrompt,
    isLocked,
    isRequesting: isRunning,
    requestPermission: (kind) =>
      void runCommand(() => requestPermission(kind)).catch(showErrorToast),
    skipStep(kind) {
      setHistory({ ...history, [kind]: 'skipped' });
      setIsLocked(true);
    },
    openSettings,
  };
}
