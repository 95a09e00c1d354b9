import type { SafetyNotice } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { hashKey, onlineManager, useMutation, type QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../services/errorMessage';
import { toApiError, type ApiError, type FailureCode } from '../services/apiError';
import { doubtOffline } from '../services/connectivity';
import { showFailure, type ToastId } from '../services/failureToast';
import { toast } from '../services/toast';
import { offerHelplines } from '../stores/helplines';
import { sessionStatus } from '../stores/session';
import { refresh } from '../sync/client';
import { queryKeys } from '../sync/keys';

export interface WriteOptions<Input, Result> {
  send: (input: Input) => Promise<Result>;
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: (error: ApiError, input: Input) => unknown;
  /** Refetched afterwards, even on failure: a lost reply may hide a change. */
  refreshes?: readonly QueryKey[];
  /** Lets a guest, or someone with no account yet, send it. */
  allowGuest?: boolean;
  /** Failures that the screen shows itself, which get no toast. */
  quiet?: readonly FailureCode[];
}

export interface Write<Input, Result> {
  run: (input: Input) => void;
  isPending: boolean;
  /** The input of the latest run. */
  input: Input | undefined;
  data: Result | undefined;
  error: ApiError | null;
  fields: Record<string, string>;
  safety: SafetyNotice | null;
  reset: () => void;
}

/** Every change goes through here, so that offline, guests, limits and failures are met one way. */
export function useWrite<Input = void, Result = unknown>(
  options: WriteOptions<Input, Result>,
): Write<Input, Result> {
  const { send, onSuccess, onError, refreshes = [], allowGuest = false, quiet = [] } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inFlight = useRef(new Set<string>());
  const failureToast = useRef<ToastId>(null);

  const mutation = useMutation<Result, ApiError, Input>({
    mutationFn: (input) => send(input).catch((error: unknown) => Promise.reject(toApiError(error))),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error, input) => {
      if (!error.safety) offerHelplines(input);
      if (!quiet.includes(error.code)) explain(error, input);
      return onError?.(error, input);
    },
    onSettled: (_result, _error, input) => {
      inFlight.current.delete(hashKey([input]));
      void refresh(...refreshes);
    },
  });

  function explain(error: ApiError, input: Input): void {
    // Sign-in would cover the helplines, so their screen offers it instead.
    if (error.code === 'signInRequired' && error.safety) return;
    if (error.code === 'signInRequired') return navigation.navigate('SignIn');
    if (error.code === 'onboardingRequired' || error.code === 'dailyLimit')
      void refresh(queryKeys.me);
    const retry = error.retryable ? (): void => run(input) : undefined;
    failureToast.current = showFailure(errorMessage(error), retry);
  }

  function run(input: Input): void {
    if (failureToast.current !== null) toast.dismiss(failureToast.current);
    failureToast.current = null;
    if (!onlineManager.isOnline()) {
      failureToast.current = toast.error(t('common.offlineWrite'));
      offerHelplines(input);
      return doubtOffline();
    }
    if (!allowGuest && sessionStatus() !== 'registered') return navigation.navigate('SignIn');

    // A double tap comes before the render that disables its button.
    const fingerprint = hashKey([input]);
    if (inFlight.current.has(fingerprint)) return;
    inFlight.current.add(fingerprint);
    mutation.mutate(input);
  }

  const { isPending, variables, data, error, reset } = mutation;
  return {
    run,
    isPending,
    input: variables,
    data,
    error,
    fields: error?.fields ?? {},
    safety: error?.safety ?? null,
    reset,
  };
}
