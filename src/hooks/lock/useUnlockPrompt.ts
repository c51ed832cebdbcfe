import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { VerificationResult } from '../../workflows/lock/appLock';
import { useLifecycleState } from '../device/useLifecycleState';
import { useAppLock } from './useAppLock';

/**
 * Prompts as soon as the app is active, and after that only on `mutate`: the
 * app also becomes active when the owner cancels a prompt.
 */
export function useUnlockPrompt(): UseMutationResult<
  VerificationResult,
  Error,
  void
> {
  const { unlockApp } = useAppLock();
  const prompt = useMutation({ mutationFn: unlockApp });
  const { isIdle, mutate } = prompt;
  const shouldPrompt = useLifecycleState() === 'active' && isIdle;

  useEffect(() => {
    if (shouldPrompt) {
      mutate();
    }
  }, [shouldPrompt, mutate]);

  return prompt;
}
