import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, DetailHeader, QueryView, Screen } from '../../components';
import { useHealth } from '../../queries/health';
import { copyText } from '../../services/share';

const FIXED_TOPICS = ['stored', 'seen', 'deleting', 'tracking'] as const;

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const health = useHealth();
  return (
    <Screen header={<DetailHeader title={t('me.privacy.title')} />}>
      {FIXED_TOPICS.map((topic) => (
        <Topic
          key={topic}
          title={t(`me.privacy.${topic}.title`)}
          body={t(`me.privacy.${topic}.body`)}
        />
      ))}
      <QueryView query={health}>
        {({ model, operatorContact }) => (
          <>
            <Topic
              title={t('me.privacy.ai.title')}
              body={t(model.outside ? 'me.privacy.ai.outside' : 'me.privacy.ai.inside')}
            />
            <Topic
              title={t('me.privacy.contact.title')}
              body={operatorContact ?? t('me.privacy.contact.missing')}
            >
              {operatorContact ? (
                <Button
                  compact
                  variant="outline"
                  icon="copy-outline"
                  label={t('common.copy')}
                  onPress={() => copyText(operatorContact)}
                />
              ) : null}
            </Topic>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Topic({
  title,
  body,
  children,
}: {
  title: string;
  body: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="subheading">
        {title}
      </AppText>
      <AppText selectable color="textSoft">
        {body}
      </AppText>
      {children}
    </Card>
  );
}
