import type { form as english } from '../en/form';
import type { Translation } from '../translation';

export const form: Translation<typeof english> = {
  thisField: '이 항목',
  required: '{{field, object}} 입력해 주세요.',
  tooShort: '{{field, topic}} {{min, number}}자 이상 써 주세요.',
  tooLong: '{{field, topic}} {{max, number}}자까지 쓸 수 있어요.',
  choose: '{{field, object}} 선택해 주세요.',
  mustAgree: '계속하려면 안내에 동의해 주세요.',
  mustDiffer: '{{field, topic}} {{other, with}} 달라야 해요.',
  email: 'name@example.com 같은 이메일 주소를 입력해 주세요.',
  invalid: '{{field, object}} 다시 확인해 주세요.',
  counter: '{{length, number}} / {{max, number}}',
};
