import { APP_SCHEME, INVITE_PATH } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { space } from '../../constants';

const IS_PHONE = /Android|iPhone|iPad/.test(navigator.userAgent);

/** A messenger opens the link in a browser, where a partner who has the app is not signed in. */
export function OpenInApp({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  if (!IS_PHONE) return null;
  return (
    <Touchable
      role="link"
      {...{ href: `${APP_SCHEME}:/${INVITE_PATH}/${token}` }}
      style={styles.link}
    >
      <AppText variant="small" weight="semibold" color="sideAOnHero" style={styles.words}>
        {t('invite.statement.openInApp')}
      </AppText>
      <Icon name="chevron-forward" size={14} color="sideAOnHero" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginVertical: -space.md,
  },
  words: { flexShrink: 1 },
});
