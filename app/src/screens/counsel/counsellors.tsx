import { COUNSELLOR_NAMES, type Counsellor } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ChatBubble, IconTile } from '../../components';
import { space } from '../../constants';
import { useLanguage } from '../../locales';

const LOOKS = {
  empathy: { icon: 'heart', bubble: 'B', tile: 'warning' },
  advice: { icon: 'bulb', bubble: 'tint', tile: 'brand' },
} as const;

export function useCounsellorNames(): Record<Counsellor, string> {
  return COUNSELLOR_NAMES[useLanguage()];
}

/** Without text, the counsellor is typing. */
export function CounsellorBubble({ who, text }: { who: Counsellor; text?: string }): ReactNode {
  const { t } = useTranslation();
  const speaker = t(`counsel.speaker.${who}`, useCounsellorNames());
  const { bubble, icon } = LOOKS[who];
  return <ChatBubble align="left" tone={bubble} avatarIcon={icon} speaker={speaker} text={text} />;
}

export function CounsellorIntro({ who }: { who: Counsellor }): ReactNode {
  const { t } = useTranslation();
  const names = useCounsellorNames();
  return (
    <View style={styles.intro}>
      <IconTile icon={LOOKS[who].icon} tone={LOOKS[who].tile} />
      <View style={styles.words}>
        <AppText weight="bold">{names[who]}</AppText>
        <AppText variant="small" color="textSoft">
          {t(`counsel.about.${who}`)}
        </AppText>
      </View>
    </View>
  );
}

export function AiNote(): ReactNode {
  const { t } = useTranslation();
  const names = useCounsellorNames();
  return (
    <AppText variant="caption" color="textSoft" align="center">
      {t('counsel.aiNote', names)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
