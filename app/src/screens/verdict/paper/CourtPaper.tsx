import type { Case, Mode, Side, Verdict, VerdictDraft } from '@couple-verdict/contract';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Card, Divider } from '../../../components';
import { corner, space } from '../../../constants';
import { useLanguage } from '../../../locales';
import { themedStyles, useTheme } from '../../../stores/theme';
import { formatDate } from '../../../locales/dates';
import { judgeTone } from '../../../cases/judgeArt';
import { JudgeFace } from '../../../cases/JudgeFace';
import { OWN_SIDE } from '../../../cases/partyNames';
import { Landmark } from '../Landmark';
import { paperWords, PARTS, rulingName, type PaperWords } from './paperWords';
import { PartBody } from './PartBody';
import { RuleAnnex } from './RuleAnnex';
import { Seal } from './Seal';

/** The most that keeps the title's one word whole on a small phone. */
const TITLE_SCALE = 1.5;

interface CourtPaperProps {
  courtCase: Case;
  /** Without one, the paper shows what the running hearing has written so far. */
  verdict: Verdict | null;
  /** Stands after the last fact. */
  afterFacts?: ReactNode;
}

export function CourtPaper({ courtCase, verdict, afterFacts }: CourtPaperProps): ReactNode {
  const styles = useStyles();
  const appLanguage = useLanguage();
  const content: VerdictDraft = verdict
    ? { ...verdict.detail, faultA: verdict.faultA }
    : (courtCase.progress?.draft ?? {});
  const language = content.language ?? appLanguage;
  const words = paperWords(courtCase, language);
  const { t, names } = words;
  const rule = courtCase.makingUp?.rule;
  const ownSide = OWN_SIDE[courtCase.role];
  const noting = verdict?.version === 2 && courtCase.factNotes ? courtCase : null;
  const party = (side: Side): string =>
    side === ownSide ? t('verdict.paper.you', { name: names[side] }) : names[side];

  return (
    <Card {...{ lang: language }} accessibilityLanguage={language} style={styles.paper}>
      <View style={styles.caption}>
        <AppText variant="caption" color="textSoft" align="center">
          {`${t('verdict.paper.court')} · ${t('trial.caseNo', { caseNo: courtCase.caseNo })}`}
        </AppText>
        <AppText
          serif
          role="heading"
          aria-level={2}
          variant="heading"
          align="center"
          maxFontSizeMultiplier={TITLE_SCALE}
          style={styles.title}
        >
          {t('verdict.paper.title')}
        </AppText>
        <AppText serif weight="bold" align="center">
          {courtCase.title}
        </AppText>
        <AppText serif variant="small" color="textSoft" align="center">
          {t('verdict.paper.parties', { A: party('A'), B: party('B') })}
        </AppText>
        {verdict?.amended && (
          <AppText variant="caption" weight="bold" color="violet" align="center">
            {t('corrections.amend.onPaper', names)}
          </AppText>
        )}
      </View>
      <View style={styles.doubleRule} />

      {PARTS.map(([numeral, part], place) => {
        const isWritten = Boolean(content[part]?.length);
        return (
          <Fragment key={part}>
            {place > 0 && <Divider />}
            <Landmark name={part} style={styles.part}>
              <AppText
                serif
                role="heading"
                aria-level={3}
                variant="subheading"
                color={isWritten ? 'text' : 'textSoft'}
              >
                <AppText serif variant="subheading" color={isWritten ? 'sideA' : 'textSoft'}>
                  {`${numeral}. `}
                </AppText>
                {t(`verdict.paper.part.${part}`)}
              </AppText>
              <PartBody {...{ part, content, words, ownSide, noting }} />
              {part === 'facts' && afterFacts}
              {!isWritten && !verdict && (
                <View
                  accessible
                  role="img"
                  aria-label={t('verdict.paper.unwritten')}
                  style={styles.blank}
                >
                  <View style={styles.blankLine} />
                  <View style={[styles.blankLine, styles.shortLine]} />
                </View>
              )}
            </Landmark>
          </Fragment>
        );
      })}

      {verdict && (
        <Signature verdict={verdict} words={words} tone={judgeTone(courtCase)}>
          {rule && verdict.version === 2 && <RuleAnnex {...{ rule, words, language }} />}
        </Signature>
      )}
    </Card>
  );
}

interface SignatureProps {
  verdict: Verdict;
  words: PaperWords;
  tone: Mode;
  children: ReactNode;
}

function Signature({ verdict, words: { t }, tone, children }: SignatureProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { language, model } = verdict.detail;
  return (
    <>
      <View style={styles.signature}>
        <JudgeFace tone={tone} size={56} />
        <View style={styles.signer}>
          <AppText serif weight="bold">
            {t('verdict.judge')}
          </AppText>
          <AppText variant="caption" color="textSoft">
            {t('verdict.paper.judge')}
          </AppText>
          <AppText variant="caption" color="textSoft">
            {formatDate(verdict.createdAt, language)}
          </AppText>
        </View>
        <Seal word={t(`verdict.paper.seal.${rulingName(verdict)}`)} size={80} color={colors.bad} />
      </View>
      {children}
      <Landmark name="paperEnd" style={styles.doubleRule} />
      <AppText variant="caption" color="textSoft" align="center">
        {t('verdict.paper.colophon', { model })}
      </AppText>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: { gap: space.xl, paddingHorizontal: space.xl, paddingVertical: space.xxl },
  caption: { gap: 6 },
  title: { letterSpacing: 4 },
  doubleRule: { height: 4, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.outline },
  part: { gap: space.md },
  blank: { gap: space.md, paddingVertical: space.xs },
  blankLine: { height: 10, borderRadius: corner.pill, backgroundColor: colors.inset },
  shortLine: { width: '60%' },
  signature: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  signer: { flex: 1 },
}));
