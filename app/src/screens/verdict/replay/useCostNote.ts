import { useTranslation } from 'react-i18next';
import { useMe } from '../../../queries/me';

/** What one more replay costs this reader, and how many the case has left. */
export function useCostNote(remaining: number): string {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const cost =
    me?.isGuest === false
      ? t('replay.cost.member', { left: me.aiRequestsLeft })
      : t('replay.cost.anyone');
  return `${cost} ${t('replay.cost.remaining', { remaining })}`;
}
