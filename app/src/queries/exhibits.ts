import {
  ERROR_STATUS,
  type Case,
  type ErrorCode,
  type Onboarding,
  type ScreenshotReading,
} from '@couple-verdict/contract';
import { api } from '../services/api';
import { queryKeys } from '../sync/keys';
import { completeOnboarding } from './auth';
import { rememberCase } from './cases';
import { useWrite, type Write, type WriteOptions } from './useWrite';

interface Screenshots {
  images: FormData;
  /** From someone who has not been through onboarding. */
  profile?: Onboarding;
}

/** The picker shows every failure itself. */
export function useReadScreenshots(
  outcomes: Pick<WriteOptions<Screenshots, ScreenshotReading>, 'onSuccess' | 'onError'>,
): Write<Screenshots, ScreenshotReading> {
  return useWrite({
    ...outcomes,
    allowGuest: true,
    send: async ({ images, profile }: Screenshots) => {
      if (profile) await completeOnboarding(profile);
      return api('POST /exhibits/read', { body: images });
    },
    quiet: [...(Object.keys(ERROR_STATUS) as ErrorCode[]), 'unreachable', 'timeout'],
  });
}

export function useExhibitConsent(caseId: string): Write<boolean, Case> {
  return useWrite({
    allowGuest: true,
    send: (mayPublish: boolean) =>
      api('PUT /cases/{id}/exhibits/consent', { path: { id: caseId }, body: { mayPublish } }),
    refreshes: [queryKeys.case(caseId), queryKeys.cases],
    onSuccess: rememberCase,
  });
}
