import type { Case } from '@couple-verdict/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  DetailHeader,
  IconButton,
  QueryScreen,
  Screen,
  type ButtonProps,
} from '../../components';
import { space } from '../../constants';
import type { ScreenProps } from '../../constants/routes';
import { useCase, useEraseStatement, useRetryHearing } from '../../queries/cases';
import { useReadOnSight } from '../../queries/notices';
import { ReplayView } from './replay/ReplayView';
import { caseCaption, isMadeUp } from '../../cases/caseStatus';
import { nextMove } from '../../cases/nextMove';
import { CaseSheets, type SheetName } from './CaseSheets';
import { useOpenJury } from './JuryRow';
import { Landmark, Landmarks } from './Landmark';
import { MakeUp } from './makeUp/MakeUp';
import { nextActions, type CaseAction } from './nextActions';
import { placeOf } from './NextStep';
import { Contents } from './paper/Contents';
import { Ruling } from './Ruling';
import { SectionStrip } from './SectionStrip';
import { useSections } from './useSections';

export default function VerdictScreen(props: ScreenProps<'Verdict'>): ReactNode {
  const { t } = useTranslation();
  const query = useCase(props.route.params.caseId);
  return (
    <QueryScreen query={query} title={t('verdict.title')}>
      {(courtCase) => (
        <OpenCase
          // Helplines that take the verdict's place are read from the top.
          key={`${courtCase.id} ${Boolean(courtCase.heldWords) && !courtCase.verdict}`}
          courtCase={courtCase}
          isFresh={query.isFetchedAfterMount}
          {...props}
        />
      )}
    </QueryScreen>
  );
}

function OpenCase({
  courtCase,
  isFresh,
  route,
  navigation,
}: ScreenProps<'Verdict'> & { courtCase: Case; isFresh: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id, verdict, role, invite, safety } = courtCase;
  const [sheet, openSheet] = useState<SheetName | null>(null);
  useReadOnSight({ caseId: id });
  const retry = useRetryHearing(id);
  // No question and no toast: someone may be about to look at this phone.
  const erasure = useEraseStatement(id, () => navigation.reset({ routes: [{ name: 'Tabs' }] }));
  const openJury = useOpenJury(id);
  const sections = useSections(
    verdict ? route.params.view : 'ruling',
    (view) => navigation.setParams({ view }),
    { place: placeOf(nextMove(courtCase, new Date())), isSure: isFresh },
  );
  const { current, reading, open, openPart, openStep, showEnding } = sections;

  // An amendment is sent from the middle of the paper, and what comes of it shows at the top.
  const amendmentState = courtCase.amendment?.state;
  const lastAmendmentState = useRef(amendmentState);
  useEffect(() => {
    if (amendmentState !== lastAmendmentState.current && amendmentState !== 'added')
      sections.showTop();
    lastAmendmentState.current = amendmentState;
  });

  const buttons: Record<CaseAction, ButtonProps> = {
    retry: { icon: 'refresh', label: t('common.retry'), busy: retry.isPending, onPress: retry.run },
    refile: {
      icon: 'create-outline',
      // Beside helplines, filing again is not the thing to urge.
      variant: safety ? 'outline' : 'filled',
      label: t('filing.refileTitle'),
      onPress: () => navigation.replace('NewCase', { fromCaseId: id }),
    },
    erase: {
      icon: 'trash-outline',
      label: t('safety.erase'),
      busy: erasure.isPending,
      onPress: erasure.run,
    },
    invite: {
      icon: 'person-add-outline',
      label: t(invite ? 'verdict.inviteAgain' : 'verdict.invite'),
      onPress: () => openSheet('invite'),
    },
    vote: { icon: 'people-outline', label: t('verdict.jury.vote'), onPress: openJury },
    makeUp: { icon: 'heart', label: t('verdict.makeUp.see'), onPress: () => open('makeUp') },
  };
  const [mainAction, otherAction]: (ButtonProps | undefined)[] = nextActions(courtCase)
    .filter((action) => action !== current)
    .map((action) => buttons[action]);
  const caption = caseCaption(courtCase, t);
  const isReplay = current === 'replay';

  return (
    <>
      <Screen
        scroll={!isReplay}
        scrollProps={sections.scrollProps}
        pinned={verdict && reading && <Contents reading={reading} onOpen={openPart} />}
        footer={!isReplay && mainAction && <Button {...mainAction} />}
        header={
          <DetailHeader
            title={courtCase.title}
            subtitle={isMadeUp(courtCase) ? `${t('trial.status.madeUp')} · ${caption}` : caption}
            actions={
              <>
                {verdict && role !== 'juror' && (
                  <IconButton
                    icon="share-outline"
                    label={t('verdict.share.title')}
                    onPress={() => openSheet('share')}
                  />
                )}
                {(verdict || role === 'owner') && (
                  <IconButton
                    icon="ellipsis-horizontal"
                    label={t('common.more')}
                    onPress={() => openSheet('menu')}
                  />
                )}
              </>
            }
          >
            {verdict && <SectionStrip current={current} onOpen={open} />}
          </DetailHeader>
        }
      >
        {isReplay ? (
          <ReplayView courtCase={courtCase} />
        ) : (
          <Landmarks value={sections.landmarks}>
            <View {...sections.pageProps} style={styles.page}>
              <Ruling {...{ courtCase, openSheet, openPart, openStep, otherAction }} />
              {verdict && (
                <Landmark name="makeUp" style={styles.makeUp}>
                  <MakeUp courtCase={courtCase} verdict={verdict} onMadeUp={showEnding} />
                </Landmark>
              )}
            </View>
          </Landmarks>
        )}
      </Screen>
      <CaseSheets courtCase={courtCase} sheet={sheet} openSheet={openSheet} />
    </>
  );
}

const styles = StyleSheet.create({ page: { gap: space.md }, makeUp: { marginTop: space.md } });
