import type { Case } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, QueryView, Sheet } from '../../components';
import { space } from '../../constants';
import { useFirstVerdict } from '../../queries/cases';
import { CourtPaper } from './paper/CourtPaper';
import { RatioCard } from '../../cases/RatioCard';

export function FirstRulingSheet({
  courtCase,
  onClose,
}: {
  courtCase: Case;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const first = useFirstVerdict(courtCase.id);
  return (
    <Sheet visible title={t('verdict.first.title')} onClose={onClose}>
      <AppText variant="small" color="textSoft">
        {t('verdict.first.note')}
      </AppText>
      <QueryView query={first}>
        {(verdict) => (
          <>
            <RatioCard courtCase={courtCase} verdict={verdict} />
            <View style={styles.edgeToEdge}>
              <CourtPaper courtCase={courtCase} verdict={verdict} />
            </View>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.xl } });
