import type { Helpline, SafetyNotice as Notice } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { corner, space } from '../constants';
import { toast } from '../services/toast';
import { themedStyles } from '../stores/theme';
import { useAnnouncement } from '../utils/useAnnouncement';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Touchable } from './Touchable';

export function SafetyNotice({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`safety.${notice.kind}.title`);
  useAnnouncement(title);
  return (
    <Card role="alert" style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={notice.kind === 'abuse' ? 'shield-checkmark' : 'heart'} />
        <AppText role="heading" aria-level={2} variant="subheading" style={styles.words}>
          {title}
        </AppText>
      </View>
      <AppText>{t(`safety.${notice.kind}.body`)}</AppText>
      {notice.helplines.map((helpline) => (
        <HelplineRow key={`${helpline.purpose} ${helpline.name}`} {...helpline} />
      ))}
      <AppText variant="caption" color="textSoft">
        {t('safety.onlyYou')}
      </AppText>
    </Card>
  );
}

function HelplineRow({ purpose, name, phone, url }: Helpline): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const address = phone ? `tel:${phone.replace(/[^\d+]/g, '')}` : url;
  if (!address) return null;
  return (
    <Touchable
      role="link"
      aria-label={phone ? t('safety.call', { name, phone }) : t('safety.open', { name })}
      onPress={() =>
        Linking.openURL(address).catch(() =>
          toast.error(t('safety.cannotOpen', { contact: phone ?? url })),
        )
      }
      style={[styles.row, styles.helpline]}
    >
      <View style={styles.words}>
        <AppText variant="caption" color="textSoft">
          {t(`safety.purpose.${purpose}`)}
        </AppText>
        <AppText variant="small" weight="semibold">
          {name}
        </AppText>
        {phone ? (
          <AppText variant="subheading" color="brandText">
            {phone}
          </AppText>
        ) : null}
      </View>
      <Icon name={phone ? 'call' : 'open-outline'} color="brandText" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderWidth: 1.5, borderColor: colors.brandText },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  helpline: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.md,
    backgroundColor: colors.inset,
  },
}));
