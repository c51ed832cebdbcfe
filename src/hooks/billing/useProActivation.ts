import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductId } from '../../services/billing';
import {
  type ActivationResult,
  purchasePro,
  restorePro,
} from '../../workflows/billing/activatePro';
import { useJournalScope } from '../journal/JournalContext';
import { useJournalRefresh } from '../journal/useJournalRefresh';
import { useSnackbar } from '../useSnackbar';

export const ACTIVATION_TIMEOUT_MS = 30_000;

export type ActivationOutcome = ActivationResult | 'timedOut';

/** The product to purchase, or `restore` for an existing subscription. */
type ActivationRequest = ProductId | 'restore';

export interface ProActivation {
  isPurchasing: boolean;
  isRestoring: boolean;
  /** Of the last request. Undefined while a request is pending. */
  outcome: ActivationOutcome | undefined;
  requestActivation(request: ActivationRequest): Promise<ActivationOutcome>;
}

export function useProActivation(): ProActivation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useJournalScope();
  const refreshJournal = useJournalRefresh();
  const showSnackbar = useSnackbar();
  const [outcome, setOutcome] = useState<ActivationOutcome>();
  // Another screen may have changed the plan meanwhile.
  useFocusEffect(useCallback(() => setOutcome(undefined), []));

  // Continues after the timeout and after the screen has unmounted.
  async function runRequest(
    request: ActivationRequest,
  ): Promise<ActivationResult> {
    const result = await (request === 'restore'
      ? restorePro(scope)
      : purchasePro(scope, request));
    if (result === 'activated') {
      await refreshJournal();
      setOutcome(result);
      if (!navigation.isFocused()) {
        showSnackbar(t('billing.outcomes.activated'));
      }
    }
    return result;
  }

  const { isPending, variables, mutateAsync } = useMutation({
    mutationFn: (request: ActivationRequest): Promise<ActivationOutcome> =>
      pTimeout(runRequest(request), {
        milliseconds: ACTIVATION_TIMEOUT_MS,
        fallback: () => 'timedOut' as const,
      }),
    onMutate: () => setOutcome(undefined),
    onSuccess: result => setOutcome(result),
  });
  return {
    isPurchasing: isPending && variables !== 'restore',
    isRestoring: isPending && variables === 'restore',
    outcome,
    requestActivation: mutateAsync,
  };
}
