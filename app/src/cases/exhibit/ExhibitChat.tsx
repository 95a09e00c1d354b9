import type { Case, Exhibit } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OWN_SIDE, usePartyNames } from '../partyNames';
import { ChatRow } from './ChatRow';

interface ExhibitChatProps {
  courtCase: Case;
  messages: Exhibit['messages'];
}

/** Each bubble bears the number by which the facts cite it. */
export function ExhibitChat({ courtCase, messages }: ExhibitChatProps): ReactNode {
  const { t } = useTranslation();
  const seating = { names: usePartyNames(courtCase), rightSide: OWN_SIDE[courtCase.role] ?? 'A' };
  return (
    <View>
      {messages.map((message, place) => (
        <ChatRow
          key={place}
          {...{ message, seating }}
          previous={messages[place - 1]}
          note={message.number === null ? t('exhibit.filed.withheld') : `#${message.number}`}
        />
      ))}
    </View>
  );
}
