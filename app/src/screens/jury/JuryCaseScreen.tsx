import type { Case, Side } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Card,
  DetailHeader,
  Disclaimer,
  Divider,
  IconButton,
  Pill,
  QueryScreen,
} from '../../components';
import { SIDE_TONES } from '../../constants';
import type { ScreenProps } from '../../constants/routes';
import { useGoBack } from '../../utils/useGoBack';
import { useCase } from '../../queries/cases';
import { useReadOnSight } from '../../queries/notices';
import { Byline } from '../../community/Byline';
import { Discussion } from '../../community/Discussion';
import { ReaderMenu } from '../../community/ItemMenus';
import { CaseExhibits } from '../../cases/exhibit/CaseExhibits';
import { usePartyNames } from '../../cases/partyNames';
import { RatioCard } from '../../cases/RatioCard';
import { JuryBox } from './JuryBox';

function Statements({ courtCase }: { courtCase: Case }): ReactNode {
  const { title, owner, role, story, partnerStatement, createdAt } = courtCase;
  const names = usePartyNames(courtCase);
  const statement = (side: Side, text: string | null): ReactNode =>
    text !== null && (
      <>
        <Divider />
        <Pill tone={SIDE_TONES[side]} label={names[side]} style={styles.speaker} />
        <AppText selectable>{text}</AppText>
      </>
    );
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      {owner && <Byline item={{ ...owner, createdAt, mine: role === 'owner' }} />}
      {statement('A', story)}
      {statement('B', partnerStatement)}
    </Card>
  );
}

function OpenCase({ courtCase }: { courtCase: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [menuOpen, setMenuOpen] = useState(false);
  const { id, caseNo, role, owner, verdict, hidden, visibility } = courtCase;
  useReadOnSight({ caseId: id, kind: 'newComment' });
  const target = { targetType: 'case', targetId: id } as const;
  const options = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('community.options.case')}
      onPress={() => setMenuOpen(true)}
    />
  );
  return (
    <>
      <Discussion
        target={target}
        audience={hidden ? 'hidden' : visibility}
        header={
          <DetailHeader
            title={t('trial.caseNo', { caseNo })}
            actions={role !== 'owner' && options}
          />
        }
      >
        {visibility === 'private' && (
          <Banner icon="lock-closed-outline" message={t('jury.private')} />
        )}
        {visibility === 'public' && courtCase.mayPublish === false && (
          <Banner icon="eye-off-outline" message={t('deal.jurorsSeeFirst')} />
        )}
        <Statements courtCase={courtCase} />
        <CaseExhibits courtCase={courtCase} />
        {verdict && (
          <>
            <RatioCard courtCase={courtCase} verdict={verdict} />
            <Disclaimer />
            <Button
              variant="outline"
              icon="document-text-outline"
              label={t(
                courtCase.replayCount > 0 ? 'jury.readVerdictAndReplay' : 'jury.readVerdict',
              )}
              onPress={() => navigation.navigate('Verdict', { caseId: id }, { pop: true })}
            />
            <JuryBox courtCase={courtCase} verdict={verdict} />
          </>
        )}
      </Discussion>
      {menuOpen && (
        <ReaderMenu
          {...target}
          jurorNo={role === 'juror' ? owner?.jurorNo : undefined}
          onClose={() => setMenuOpen(false)}
          onBlocked={goBack}
        />
      )}
    </>
  );
}

export default function JuryCaseScreen({ route }: ScreenProps<'JuryCase'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useCase(route.params.caseId)} title={t('common.tabs.Jury')}>
      {(courtCase) => <OpenCase key={courtCase.id} courtCase={courtCase} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ speaker: { alignSelf: 'flex-start' } });
