import type { lock as english } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof english> = {
  title: '앱 잠금',
  detail: {
    phone: '앱으로 돌아올 때 얼굴, 지문 또는 암호를 확인해요',
    pin: '이 브라우저에서 앱으로 돌아올 때 PIN을 물어요',
  },
  locked: '잠겨 있어요',
  unlock: '잠금 해제',
  prompt: '커플 판결 잠금 해제',
  noPhoneLock: '먼저 휴대폰 설정에서 화면 잠금을 켜 주세요.',
  on: '잠금을 켰어요.',
  removed: '잠금을 껐어요. 내 정보에서 다시 켤 수 있어요.',
  pin: {
    label: 'PIN',
    hint: '숫자 {{min}}~{{max}}자리',
    again: 'PIN 다시 입력',
    choose: 'PIN 정하기',
    terms: 'PIN을 잊었다면 다시 로그인해서 잠금을 끌 수 있어요.',
    save: '잠금 켜기',
    invalid: 'PIN은 숫자 {{min}}~{{max}}자리예요.',
    differs: '두 PIN이 서로 달라요.',
    wrong_other: 'PIN이 맞지 않아요. {{count}}번 더 틀리면 다시 로그인해야 해요.',
  },
  forgot: {
    pin: 'PIN을 잊으셨나요?',
    phone: '잠금을 풀 수 없나요?',
    title: '다시 로그인할까요?',
    body: '다시 로그인하면 잠금이 꺼져요. 사건과 임시 저장한 글은 그대로 남아요.',
    confirm: '다시 로그인',
  },
};
