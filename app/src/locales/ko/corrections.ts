import type { corrections as english } from '../en/corrections';
import type { Translation } from '../translation';

export const corrections: Translation<typeof english> = {
  amend: {
    open: '빠진 내용이 있어요',
    title: '빠진 내용 덧붙이기',
    about:
      '사연은 한 번만 보충할 수 있어요. 판사가 다시 심리하고, 결과가 어떻든 새 판결이 지금 판결을 대신해요.',
    field: '빠진 내용',
    name: '덧붙일 내용',
    example: '저는 그 주에 두 번이나 그날이 중요하다고 말했어요.',
    whilePublic: '심리하는 동안에는 배심원에게 보이지 않아요.',
    send: '보충하고 다시 판결 받기',
    hearing: '보충한 사연으로 다시 심리 중',
    ruling: '1심 보충 판결 · 한쪽 진술',
    onPaper: '{{A, subject}} 사연을 보충하여 다시 심리함',
    earlierReplay: '보충하기 전',
    failed: '보충한 내용을 심리하지 못했어요',
    failedBody: '사연과 1심 판결은 그대로이고, 요청 횟수도 차감되지 않았어요.',
    retry: '다시 보충하기',
  },
  note: {
    hint: '사실을 누르면 근거를 보거나, 다르게 기억하는 점을 적을 수 있어요.',
    open: '내 기억은 달라요',
    change: '내 메모 고치기',
    title: '인정사실 {{number}}항에 남기는 메모',
    field: '내가 기억하는 대로',
    name: '메모',
    about: '이 사실 옆과 PDF에 실리고, 두 사람에게만 보여요. 판결은 바뀌지 않아요.',
    save: '메모 남기기',
    remove: '메모 지우기',
    by: '{{name}}의 기억은 달라요',
  },
};
