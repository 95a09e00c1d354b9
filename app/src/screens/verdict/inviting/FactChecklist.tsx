import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Banner, Divider, Icon, Touchable } from '../../../components';
import { corner, space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';
import type { FactChoice } from './useFactChoice';

export function FactChecklist({ facts, keepsBack, toggle }: FactChoice): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (facts.length === 0)
    return <Banner tone="brand" icon="lock-closed-outline" message={t('invite.facts.none')} />;
  return (
    <>
      <AppText variant="small" color="textSoft">
        {t('invite.facts.intro')}
      </AppText>
      <View role="group" aria-label={t('invite.facts.label')} style={styles.list}>
        {facts.map(({ text, keptBack, isLocked }, place) => (
          <Fragment key={place}>
            {place > 0 && <Divider />}
            <Touchable
              role="checkbox"
              aria-label={text}
              aria-checked={!keptBack}
              disabled={isLocked}
              onPress={() => toggle(place)}
              style={styles.row}
            >
              <Icon
                name={keptBack ? 'square-outline' : 'checkbox'}
                size={24}
                color={keptBack ? 'textSoft' : 'brandText'}
              />
              <View style={styles.words}>
                <AppText variant="small" color={keptBack ? 'textSoft' : 'text'}>
                  {text}
                </AppText>
                {keptBack && (
                  <AppText variant="caption" weight="bold" color="brandText">
                    {t('invite.facts.keptBack')}
                  </AppText>
                )}
              </View>
            </Touchable>
          </Fragment>
        ))}
      </View>
      {keepsBack && (
        <Banner tone="brand" icon="lock-closed-outline" message={t('invite.facts.effect')} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  list: {
    paddingHorizontal: space.lg,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: colors.line,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
}));
