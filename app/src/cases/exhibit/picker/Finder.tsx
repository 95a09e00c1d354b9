import { plainlyTyped, type ExhibitMessage } from '@couple-verdict/contract';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText, TextField, Touchable } from '../../../components';
import { space } from '../../../constants';
import { formatDate } from '../../../locales/dates';

const folded = (text: string): string => plainlyTyped(text).normalize('NFC').toLowerCase().trim();

interface FinderProps {
  messages: ExhibitMessage[];
  onFound: (place: number) => void;
}

/** Lists each day's first message, or those that hold the typed words, newest first. */
export function Finder({ messages, onFound }: FinderProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const words = useDeferredValue(folded(typed));
  const isSearching = words !== '';
  const texts = useMemo(
    () => (isSearching ? messages.map(({ text }) => folded(text)) : []),
    [messages, isSearching],
  );
  const found = useMemo(
    () =>
      messages
        .map((message, place) => ({ message, place }))
        .filter(({ message: { day }, place }) =>
          words ? texts[place]?.includes(words) : place === 0 || day !== messages[place - 1]?.day,
        )
        .reverse(),
    [messages, texts, words],
  );
  return (
    <>
      <View style={styles.padded}>
        <TextField
          label={t('exhibit.find.label')}
          value={typed}
          onChangeText={setTyped}
          returnKeyType="search"
          autoCorrect={false}
        />
      </View>
      <FlatList
        data={found}
        keyExtractor={({ place }) => String(place)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText color="textSoft" style={styles.padded}>
            {t('exhibit.find.none')}
          </AppText>
        }
        renderItem={({ item: { message, place } }) => (
          <Touchable onPress={() => onFound(place)} style={styles.padded}>
            <AppText variant="small" weight="bold">
              {[message.day && formatDate(message.day), message.time].filter(Boolean).join(' · ')}
            </AppText>
            <AppText variant="small" color="textSoft" numberOfLines={2}>
              {message.text}
            </AppText>
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.xl, paddingVertical: space.sm },
});
