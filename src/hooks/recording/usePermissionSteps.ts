import { useEffect, useEffectEvent, useState } from 'react';

import { showErrorToast } from '@/hooks/common/toast';
import { useFinishOnboarding } from '@/hooks/common/useFinishOnboarding';
import { useRequestPermissionMutation } from '@/store/endpoints/recording';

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
  const [request, { isLoading: isRequesting }] = useRequestPermissionMutation();
  const [history, setHistory] = useState<StepHistory>({});
  const step = status ? findPermissionStep(status, history) : null;

  const finishSteps = useEffectEvent(useFinishOnboarding());
  const isFinished = status !== undefined && step === null;
  useEffect(() => {
    if (isFinished) finishSteps();
  }, [isFinished]);

  async function askFor(kind: StepKind): Promise<void> {
    const answer = await request(kind).unwrap();
    if (answer[kind] !== 'granted')
      setHistory((current) => ({ ...current, [kind]: 'asked' }));
  }

  return {
    step,
    isRequesting,
    requestPermission: (kind) => void askFor(kind).catch(showErrorToast),
    skipStep: (kind) => setHistory({ ...history, [kind]: 'skipped' }),
    openSettings,
  };
}
