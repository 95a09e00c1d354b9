import type { Invite } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Banner, Button, IconButton, TextField } from '../../../components';
import { corner, space } from '../../../constants';
import { copyText, shareText } from '../../../services/share';
import { themedStyles } from '../../../stores/theme';

const LAN_COMMAND = 'npm start -- --lan';

interface LinkMessageProps {
  invite: Invite;
  message: string;
  onChangeMessage: (message: string) => void;
}

export function LinkMessage({ invite, message, onChangeMessage }: LinkMessageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {invite.localOnly && (
        <Banner
          tone="warning"
          icon="laptop-outline"
          title={t('invite.share.localOnlyTitle')}
          message={t('invite.share.localOnly')}
        >
          <AppText selectable variant="small" weight="bold">
            {LAN_COMMAND}
          </AppText>
        </Banner>
      )}
      <View style={styles.link}>
        <AppText selectable variant="small" weight="semibold" color="brandText" style={styles.url}>
          {invite.url}
        </AppText>
        <IconButton
          variant="bare"
          icon="copy-outline"
          label={t('invite.share.copy')}
          onPress={() => copyText(invite.url)}
        />
      </View>
      <AppText variant="caption" color="textSoft">
        {t('invite.share.terms')}
      </AppText>
      <TextField
        multiline
        label={t('invite.share.messageLabel')}
        hint={t('invite.share.messageHint')}
        value={message}
        onChangeText={onChangeMessage}
        style={styles.message}
      />
    </>
  );
}

export function LinkActions({ url, message }: { url: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const [copied, setCopied] = useState('');
  // On a line of its own, so that no messenger takes the words before it for part of the address.
  const text = `${message.trim()}\n\n${url}`.trim();
  return (
    <>
      {copied === text && (
        <Banner tone="good" icon="checkmark-circle" message={t('invite.share.copied')} />
      )}
      <Button
        icon="share-outline"
        label={t('invite.share.send')}
        onPress={async () => setCopied((await shareText(text)) === 'copied' ? text : '')}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    backgroundColor: colors.brandTint,
  },
  url: { flex: 1 },
  message: { minHeight: 124 },
}));
