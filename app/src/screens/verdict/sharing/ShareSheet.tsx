import type { Case, Verdict } from '@couple-verdict/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText, Banner, Button, LoadingState, Sheet } from '../../../components';
import { corner } from '../../../constants';
import { captureImage, shareImage } from '../../../services/imageShare';
import { printPage } from '../../../services/print';
import { courtNames } from '../../../cases/partyNames';
import { ImageCard } from './ImageCard';
import { printedVerdict } from './printedVerdict';

interface ShareSheetProps {
  courtCase: Case;
  verdict: Verdict;
  onClose: () => void;
}

/** The preview is the captured image itself, so what is seen is exactly what is sent. */
export function ShareSheet({ courtCase, verdict, onClose }: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const card = useRef<View>(null);
  const [aspectRatio, setAspectRatio] = useState(4 / 5);
  const capture = useMutation({ mutationFn: (view: View) => captureImage(view) });
  const print = useMutation({ mutationFn: () => printPage(printedVerdict(courtCase, verdict)) });
  const share = useMutation({
    mutationFn: (uri: string) => shareImage(uri, t('common.appName')),
  });
  const draw = (): void => void (card.current && capture.mutate(card.current));
  const uri = capture.data;
  const { faultA, faultB } = verdict;
  const ratio = t('trial.ratio.spoken', { ...courtNames(courtCase, t), faultA, faultB });

  return (
    <Sheet
      visible
      title={t('verdict.share.title')}
      onClose={onClose}
      footer={
        <>
          {(share.isError || print.isError) && (
            <Banner tone="bad" message={t('verdict.share.failed')} />
          )}
          {share.data === 'downloadAsked' && <Banner message={t('verdict.share.checkDownloads')} />}
          <Button
            icon="share-outline"
            label={t('verdict.share.image')}
            disabled={!uri}
            busy={share.isPending}
            onPress={() => uri && share.mutate(uri)}
          />
          <Button
            variant="outline"
            icon="print-outline"
            label={t('verdict.share.print')}
            busy={print.isPending}
            onPress={print.mutate}
          />
        </>
      }
    >
      <AppText variant="small" color="textSoft">
        {t('verdict.share.note')}
      </AppText>
      {capture.isError ? (
        <Banner
          tone="bad"
          message={t('verdict.share.notDrawn')}
          action={{ label: t('common.retry'), onPress: draw }}
        />
      ) : (
        <View style={[styles.preview, { aspectRatio }]}>
          {uri ? (
            <Image
              accessible
              aria-label={t('verdict.share.preview', { ratio })}
              source={{ uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <LoadingState />
          )}
        </View>
      )}
      <View aria-hidden style={styles.backstage}>
        <View
          ref={card}
          collapsable={false}
          testID="image-card"
          style={styles.original}
          onLayout={({ nativeEvent: { layout } }) => {
            setAspectRatio(layout.width / layout.height);
            draw();
          }}
        >
          <ImageCard courtCase={courtCase} verdict={verdict} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    borderRadius: corner.md,
    overflow: 'hidden',
  },
  backstage: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
  original: { position: 'absolute' },
});
