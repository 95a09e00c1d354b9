import type { InvitePreview } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Divider, IconTile } from '../components';
import { space } from '../constants';
import { themedStyles } from '../stores/theme';

/** All that a link shows of its case. The owner previews this very card. */
export function InvitationCard({ invitation }: { invitation: InvitePreview }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, summary, questions = [] } = invitation;
  return (
    <Card testID="invitation" style={styles.card}>
      <View style={styles.head}>
        <IconTile icon="document-text-outline" />
        <View style={styles.words}>
          <AppText role="heading" aria-level={2} variant="subheading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSoft">
            {t('invite.card.summary')}
          </AppText>
        </View>
      </View>
      <AppText>{summary}</AppText>
      {questions.length > 0 && (
        <>
          <Divider />
          <View style={styles.questions}>
            <AppText variant="small" weight="bold" color="brandText">
              {t('invite.card.questions')}
            </AppText>
            {questions.map((question, place) => (
              <View key={place} style={styles.question}>
                <AppText variant="small" weight="bold" color="brandText" style={styles.number}>
                  {place + 1}.
                </AppText>
                <AppText variant="small" style={styles.words}>
                  {question}
                </AppText>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.line },
  head: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  number: { fontVariant: ['tabular-nums'] },
  questions: { gap: space.xs },
  question: { flexDirection: 'row', gap: 6 },
}));
