import { EXHIBIT_LIMITS, type Onboarding } from '@couple-verdict/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadScreenshots } from '../../../queries/exhibits';
import type { ApiError } from '../../../services/apiError';
import { pickChatFile, pickScreenshots } from '../../../services/chatPickers';
import { errorMessage } from '../../../services/errorMessage';
import { spokenIn, type SpokenLine } from './chat';

export const SOURCE_LIMITS = {
  screenshots: EXHIBIT_LIMITS.screenshots,
  fileMegabytes: EXHIBIT_LIMITS.fileBytes / 2 ** 20,
  imageMegabytes: EXHIBIT_LIMITS.screenshotBytes / 2 ** 20,
};

interface ChatSources {
  readFile: () => Promise<void>;
  readScreenshots: () => Promise<void>;
  /** Set while picked screenshots wait for their sender to have an account. */
  sendWithProfile: ((profile: Onboarding) => void) | null;
  cancel: () => void;
  busyWith: 'file' | 'screenshots' | null;
  problem: string | null;
}

/** Picks a file or screenshots, and hands over their messages or says what is wrong with them. */
export function useChatSources(
  needsProfile: boolean,
  onRead: (lines: SpokenLine[]) => void,
): ChatSources {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<string | null>(null);
  const [isReadingFile, setReadingFile] = useState(false);
  const [waiting, setWaiting] = useState<FormData | null>(null);

  function explain(error: ApiError): void {
    const place = Object.keys(error.fields)[0]?.split('.')[1];
    const reason = errorMessage(error);
    setProblem(place ? t('exhibit.problem.inPicture', { number: +place + 1, reason }) : reason);
  }

  const upload = useReadScreenshots({
    onSuccess: ({ messages }) =>
      onRead(
        messages.map(({ side, text, time }) => ({
          speaker: t(`exhibit.cast.${side}`),
          text,
          time,
          day: null,
        })),
      ),
    onError: explain,
  });

  async function readFile(): Promise<void> {
    setProblem(null);
    try {
      // The reader loads while the user picks.
      const [file, { readChatFile }] = await Promise.all([
        pickChatFile(),
        import('@couple-verdict/contract/chatFile'),
      ]);
      if (!file) return;
      if (file.size > EXHIBIT_LIMITS.fileBytes)
        return setProblem(t('exhibit.problem.tooLarge', SOURCE_LIMITS));
      setReadingFile(true);
      const read = readChatFile(await file.bytes());
      if ('chat' in read) onRead(spokenIn(read.chat.lines));
      else setProblem(t(`exhibit.problem.${read.problem}`, SOURCE_LIMITS));
    } catch {
      setProblem(t('exhibit.problem.unopened'));
    } finally {
      setReadingFile(false);
    }
  }

  async function readScreenshots(): Promise<void> {
    setProblem(null);
    try {
      const picked = await pickScreenshots(EXHIBIT_LIMITS.screenshots);
      if (!picked) return;
      const { sizes, images } = picked;
      if (sizes.length > EXHIBIT_LIMITS.screenshots)
        setProblem(t('exhibit.problem.tooMany', SOURCE_LIMITS));
      else if (sizes.some((size) => size > EXHIBIT_LIMITS.screenshotBytes))
        setProblem(t('exhibit.problem.imageTooLarge', SOURCE_LIMITS));
      else if (needsProfile) setWaiting(images);
      else upload.run({ images });
    } catch {
      setProblem(t('errors.code.unreadableImage'));
    }
  }

  return {
    readFile,
    readScreenshots,
    sendWithProfile:
      waiting &&
      ((profile) => {
        setWaiting(null);
        upload.run({ images: waiting, profile });
      }),
    cancel: () => setWaiting(null),
    busyWith: isReadingFile ? 'file' : upload.isPending ? 'screenshots' : null,
    problem,
  };
}
