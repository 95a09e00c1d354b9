import { cleanText } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { counselDraftKey } from '../queries/counsel';
import { readDraft, saveDraft } from '../sync/drafts';

/** Opens a new question to the counsellors with a story in it, after whatever was waiting there. */
export function useTakeToCounsel(): (story: string) => void {
  const navigation = useNavigation();
  return (story) => {
    const waiting = cleanText(readDraft<{ text?: string }>(counselDraftKey())?.text ?? '');
    const told = cleanText(story);
    const whole = [waiting, told].find((text) => text.includes(waiting) && text.includes(told));
    saveDraft(counselDraftKey(), { text: whole ?? `${waiting}\n\n${told}` });
    navigation.navigate('NewCounsel');
  };
}
