import type { SafetyNotice } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import {
  hashKey,
  onlineManager,
  useMutation,
  useMutationState,
  type QueryKey,
} from '@tanstack/react-query';
import { useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../services/errorMessage';
import { toApiError, type ApiError, type FailureCode } from '../services/apiError';
import { doubtOffline } from '../services/connectivity';
import { showFailure, watchForEdits, type ToastId } from '../services/failureToast';
import { toast } from '../services/toast';
import { offerHelplines } from '../stores/helplines';
import { accountId, sessionStatus } from '../stores/session';
import { refresh } from '../sync/client';
import { queryKeys } from '../sync/keys';
import { awaitSignIn } from './afterSignIn';

export interface WriteOptions<Input, Result> {
  send: (input: Input) => Promise<Result>;
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: (error: ApiError, input: Input) => unknown;
  /** Refetched afterwards, even on failure: a lost reply may hide a change. */
  refreshes?: readonly QueryKey[];
  /** Lets a guest, or someone with no account yet, send it. */
  allowGuest?: boolean;
  /** A guest's choice is sent once they have signed in. */
  resumes?: boolean;
  /** Failures that the screen shows itself, which get no toast. */
  quiet?: readonly FailureCode[];
}

export interface Write<Input, Result> {
  run: (input: Input) => void;
  isPending: boolean;
  /** The input of the latest run. */
  input: Input | undefined;
  /** The inputs that the server has yet to answer, in the order in which it gets them. */
  pending: Input[];
  data: Result | undefined;
  error: ApiError | null;
  fields: Record<string, string>;
  safety: SafetyNotice | null;
  reset: () => void;
}

interface Attempt {
  senderId: string | undefined;
  wasEditedSince: () => boolean;
}

/**
 * Every change goes through here, so that offline, guests, limits and failures are met one way.
 * Runs are sent one after another, so the last one stands.
 */
export function useWrite<Input = void, Result = unknown>(
  options: WriteOptions<Input, Result>,
): Write<Input, Result> {
  const { send, onSuccess, onError, refreshes = [], allowGuest = false, quiet = [] } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useId();
  const inFlight = useRef<string[]>([]);
  const failureToast = useRef<ToastId>(null);

  const mutation = useMutation<Result, ApiError, Input, Attempt>({
    mutationKey: [id],
    scope: { id },
    onMutate: () => ({
      // Someone whose sign-in has ended becomes a new guest in the course of their own write.
      senderId: sessionStatus() === 'expired' ? undefined : accountId(),
      wasEditedSince: watchForEdits(),
    }),
    mutationFn: (input) => send(input).catch((error: unknown) => Promise.reject(toApiError(error))),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error, input, attempt) => {
      if (attempt?.senderId && attempt.senderId !== accountId()) return;
      if (!error.safety) offerHelplines(input);
      if (!quiet.includes(error.code)) explain(error, input, attempt);
      return onError?.(error, input);
    },
    onSettled: () => {
      inFlight.current.shift();
      if (inFlight.current.length === 0) void refresh(...refreshes);
    },
  });
  const pending = useMutationState({
    filters: { mutationKey: [id], status: 'pending' },
    select: ({ state }) => state.variables as Input,
  });

  function leadToSignIn(input: Input, now = true): void {
    awaitSignIn(options.resumes ? (): void => run(input) : undefined);
    if (now && navigation.isFocused()) navigation.navigate('SignIn');
  }

  function explain(error: ApiError, input: Input, attempt?: Attempt): void {
    // Sign-in would cover the helplines, so their screen offers it instead.
    if (error.code === 'signInRequired') return leadToSignIn(input, !error.safety);
    if (error.code === 'onboardingRequired' || error.code === 'dailyLimit')
      void refresh(queryKeys.me);
    const stillMeant = inFlight.current.length === 1 && !attempt?.wasEditedSince();
    const retry = error.retryable && stillMeant ? (): void => run(input) : undefined;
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
    if (!allowGuest && sessionStatus() !== 'registered') return leadToSignIn(input);

    // A double tap comes before the render that disables its button.
    const fingerprint = hashKey([input]);
    if (inFlight.current.at(-1) === fingerprint) return;
    inFlight.current.push(fingerprint);
    mutation.mutate(input);
  }

  const { isPending, variables, data, error, reset } = mutation;
  return {
    run,
    isPending,
    input: variables,
    pending,
    data,
    error,
    fields: error?.fields ?? {},
    safety: error?.safety ?? null,
    reset,
  };
}
