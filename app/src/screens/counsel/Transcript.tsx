import type { CounselThread, CounselTurn } from '@couple-verdict/contract';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText, Banner, ChatBubble, SafetyNotice } from '../../components';
import { space } from '../../constants';
import { CounsellorBubble, useCounsellorNames } from './counsellors';

interface Exchange {
  message: CounselTurn;
  answers: ReactNode[];
}

function toExchanges(turns: CounselTurn[]): Exchange[] {
  const exchanges: Exchange[] = [];
  for (const turn of turns) {
    const { role, text } = turn;
    if (role === 'user') exchanges.push({ message: turn, answers: [] });
    else exchanges.at(-1)?.answers.push(<CounsellorBubble key={role} who={role} text={text} />);
  }
  return exchanges;
}

interface TranscriptProps {
  thread: CounselThread;
  /** For what came of the latest message. */
  onLatestLayout: ViewProps['onLayout'];
}

export function Transcript({ thread, onLatestLayout }: TranscriptProps): ReactNode {
  const { t } = useTranslation();
  const names = useCounsellorNames();
  return toExchanges(thread.turns).map(({ message, answers }, place, all) => {
    const isLatest = place === all.length - 1;
    const state = isLatest ? thread.state : 'answered';
    return (
      <Fragment key={place}>
        <ChatBubble align="right" tone="A" speaker={t('counsel.you')} text={message.text} />
        <View style={styles.outcome} onLayout={isLatest ? onLatestLayout : undefined}>
          {message.safety && <SafetyNotice notice={message.safety} />}
          <View aria-live="polite" style={styles.outcome}>
            {answers}
            {state === 'answering' && <CounsellorBubble who="empathy" />}
            {state === 'failed' && (
              <Banner
                tone="bad"
                icon="alert-circle-outline"
                title={t('counsel.failed')}
                message={t('counsel.failedBody')}
              />
            )}
            {state === 'answered' && answers.length === 0 && (
              <AppText variant="small" color="textSoft" align="center">
                {t('counsel.noticeOnly', names)}
              </AppText>
            )}
          </View>
        </View>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({ outcome: { gap: space.md } });
