import type { Case, Verdict } from '@couple-verdict/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, View, type TextProps, type TextStyle } from 'react-native';
import { GRADIENTS, PALETTES, type FontWeight } from '../../../constants';
import { fontFace } from '../../../constants/fonts';
import { formatDate } from '../../../locales/dates';
import { rulingCaption } from '../../../cases/caseStatus';
import { FaultBar } from '../../../cases/FaultBar';
import { judgeTone } from '../../../cases/judgeArt';
import { JudgeFace } from '../../../cases/JudgeFace';
import { paperWords, rulingName } from '../paper/paperWords';
import { Seal } from '../paper/Seal';

const IMAGE_PIXELS = 1080;
const GRID = 360;
/** The card is drawn on a grid of its own, so that its image is the same size on every screen. */
const UNIT = IMAGE_PIXELS / GRID / PixelRatio.get();
const INK = PALETTES.light;

function Words(props: TextProps): ReactNode {
  return <Text allowFontScaling={false} lineBreakStrategyIOS="hangul-word" {...props} />;
}

/** It leaves out the title and the case number too: they lead to a public case's juror number. */
export function ImageCard({
  courtCase,
  verdict,
}: {
  courtCase: Case;
  verdict: Verdict;
}): ReactNode {
  const { language, headline, orders } = verdict.detail;
  const { t, names } = paperWords(courtCase, language);
  const ruling = rulingName(verdict);
  return (
    <LinearGradient colors={GRADIENTS.hero} style={styles.card}>
      <View style={styles.circle} />
      <View style={styles.bench}>
        <JudgeFace tone={judgeTone(courtCase)} size={52 * UNIT} />
        <View style={styles.judge}>
          <Words style={styles.judgeName}>{t('verdict.judge')}</Words>
          <Words style={[styles.note, styles.left]}>{rulingCaption(verdict, t)}</Words>
        </View>
        <Words style={styles.brand}>{t('common.appName')}</Words>
      </View>
      <View>
        <View style={styles.row}>
          <Words style={styles.name}>{names.A}</Words>
          <Words style={[styles.name, styles.right]}>{names.B}</Words>
        </View>
        <View style={[styles.row, styles.figures]}>
          <Words style={[styles.figure, { color: INK.sideAOnHero }]}>{verdict.faultA}</Words>
          <Words style={styles.note}>{t('trial.ratio.share')}</Words>
          <Words style={[styles.figure, styles.right]}>{verdict.faultB}</Words>
        </View>
        <FaultBar onHero faultA={verdict.faultA} height={12 * UNIT} />
      </View>
      <Words style={styles.headline}>{headline}</Words>
      <View style={styles.paper}>
        <Words style={styles.paperTitle}>{t('verdict.paper.part.orders')}</Words>
        {orders.map((order, place) => (
          <View key={place} style={styles.order}>
            <Words style={styles.orderNumber}>{`${place + 1}.`}</Words>
            <Words style={styles.orderText}>{order}</Words>
          </View>
        ))}
        <View style={styles.signature}>
          <Words style={styles.signer}>
            {`${formatDate(verdict.createdAt, language)}\n${t('verdict.paper.judge')}`}
          </Words>
          <Seal word={t(`verdict.paper.seal.${ruling}`)} size={52 * UNIT} color={INK.bad} />
        </View>
      </View>
      <Words style={styles.note}>{t('common.disclaimer')}</Words>
    </LinearGradient>
  );
}

function type(size: number, color: string, weight: FontWeight, serif = false): TextStyle {
  return {
    ...fontFace(weight, serif),
    color,
    fontSize: size * UNIT,
    lineHeight: size * 1.45 * UNIT,
  };
}

const styles = StyleSheet.create({
  card: {
    width: GRID * UNIT,
    minHeight: GRID * 1.25 * UNIT,
    justifyContent: 'space-between',
    gap: 16 * UNIT,
    padding: 22 * UNIT,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -90 * UNIT,
    right: -70 * UNIT,
    width: 260 * UNIT,
    height: 260 * UNIT,
    borderRadius: 130 * UNIT,
    backgroundColor: INK.glass,
    opacity: 0.45,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 12 * UNIT,
  },
  figures: { alignItems: 'baseline' },
  right: { textAlign: 'right' },
  left: { textAlign: 'left' },
  bench: { flexDirection: 'row', alignItems: 'center', gap: 10 * UNIT },
  judge: { flex: 1 },
  judgeName: type(16, INK.onBrand, 'heavy'),
  brand: { ...type(11, INK.onBrand, 'heavy'), alignSelf: 'flex-start' },
  note: { ...type(11, INK.onBrandSoft, 'regular'), textAlign: 'center' },
  name: { ...type(14, INK.onBrand, 'semibold'), flex: 1, minWidth: 0 },
  figure: { ...type(52, INK.sideBOnHero, 'heavy'), flex: 1, lineHeight: 62 * UNIT },
  headline: type(19, INK.onBrand, 'bold', true),
  paper: { gap: 5 * UNIT, padding: 16 * UNIT, borderRadius: 14 * UNIT, backgroundColor: INK.card },
  paperTitle: type(15, INK.sideA, 'bold', true),
  order: { flexDirection: 'row' },
  orderNumber: { ...type(13, INK.textSoft, 'regular', true), width: 18 * UNIT },
  orderText: { ...type(13, INK.text, 'bold', true), flex: 1, minWidth: 0 },
  signature: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8 * UNIT,
  },
  signer: { ...type(10, INK.textSoft, 'bold', true), textAlign: 'right' },
});
