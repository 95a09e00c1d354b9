import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Button, Card, GradientPanel, IconTile } from '../../../components';
import { space } from '../../../constants';
import type { ReplayOrder } from '../../../queries/replays';
import { useSessionStatus } from '../../../stores/session';
import { ChatSketch } from './ChatSketch';
import { OrderStatus } from './OrderStatus';
import { ReplayFooter } from './ReplayFooter';
import { useCostNote } from './useCostNote';

const POINTS = [
  ['quotes', 'chatbox-ellipses-outline'],
  ['turningPoint', 'git-branch-outline'],
] as const;

interface FirstReplayProps {
  playsExhibit: boolean;
  remaining: number;
  order: ReplayOrder;
}

/** Offers a party their first replay, and waits for it. */
export function FirstReplay({ playsExhibit, remaining, order }: FirstReplayProps): ReactNode {
  const { t } = useTranslation();
  const isGuest = useSessionStatus() === 'guest';
  const costNote = useCostNote(remaining);
  const memberLabel = order.failure ? 'common.retry' : 'replay.first.button';
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <GradientPanel style={styles.panel}>
          <ChatSketch typing={order.isPending} />
          <AppText role="heading" aria-level={2} variant="heading" color="onBrand">
            {t('replay.first.title')}
          </AppText>
          <AppText color="onBrandSoft">
            {t(playsExhibit ? 'replay.first.ofExhibit' : 'replay.first.message')}
          </AppText>
        </GradientPanel>
        <Card>
          {POINTS.slice(playsExhibit ? 1 : 0).map(([point, icon]) => (
            <View key={point} style={styles.point}>
              <IconTile icon={icon} />
              <AppText variant="small" style={styles.words}>
                {t(`replay.first.${point}`)}
              </AppText>
            </View>
          ))}
        </Card>
      </ScrollView>
      <ReplayFooter>
        <OrderStatus order={order} />
        {!order.isPending && !order.failure && (
          <AppText variant="caption" color="textSoft" align="center">
            {costNote}
          </AppText>
        )}
        {!order.isPending && (
          <Button
            icon="chatbubbles"
            label={t(isGuest ? 'replay.signInFirst' : memberLabel)}
            onPress={order.place}
          />
        )}
      </ReplayFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg },
  panel: { padding: space.xl },
  point: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
