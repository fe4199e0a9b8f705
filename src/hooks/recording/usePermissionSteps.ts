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

interface PermissionStepsState {
  /** Null while the status loads, and after the last step. */
  step: PermissionStep | null;
  isRequesting: boolean;
  requestPermission: (kind: StepKind) => void;
  skipStep: (kind: StepKind) => void;
  openSettings: () => void;
}

export function usePermissionSteps(): PermissionStepsState {
  const { status, openSettings } = useRecordingAccess();
  const { permissions } = useServices();
  const { runCommand, isRunning } = useCommand();
  const [history, setHistory] = useState<StepHistory>({});
  const step = status ? findPermissionStep(status, history) : null;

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
    isRequesting: isRunning,
    requestPermission: (kind) =>
      void runCommand(() => requestPermission(kind)).catch(showErrorToast),
    skipStep: (kind) => setHistory({ ...history, [kind]: 'skipped' }),
    openSettings,
  };
}
