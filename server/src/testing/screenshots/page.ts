import { LOOKS, type Look, type Palette } from './looks';

export interface DrawnMessage {
  side: 'left' | 'right';
  text: string;
  /** `HH:mm`. */
  time: string;
  /** An earlier message that this one answers, shown inside its bubble. */
  quoting?: string;
}

export interface DrawnChat {
  messages: DrawnMessage[];
  look: keyof typeof LOOKS;
  dark?: boolean;
  /** Shows the keyboard, and an unsent draft in the input box. */
  typing?: boolean;
  /** A CSS list of installed fonts, which Pretendard follows. */
  fonts?: string;
}

const WORDS = {
  en: { name: 'Jamie', today: 'Today', read: 'Read', hint: 'Message', draft: 'and another thing' },
  ko: { name: '김서준', today: '오늘', read: '읽음', hint: '메시지 입력', draft: '그리고 말인데' },
};
const KEYS = ['qwertyuiop', 'asdfghjkl', '↑zxcvbnm←'];

const escaped = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function clockIn(language: keyof typeof WORDS, time: string): string {
  const hour = Number(time.slice(0, 2));
  const clock = `${hour % 12 || 12}${time.slice(2)}`;
  if (language === 'ko') return `${hour < 12 ? '오전' : '오후'} ${clock}`;
  return `${clock} ${hour < 12 ? 'AM' : 'PM'}`;
}

function styleOf(look: Look, colours: Palette, fonts: string): string {
  return `
    * { box-sizing: border-box; margin: 0 }
    body { height: 100vh; display: flex; flex-direction: column; background: ${colours.wall};
      color: ${colours.leftInk}; font: ${look.fontSize}px/1.3 ${fonts} }
    header, footer, nav { display: flex; align-items: center; gap: 12px; padding: 10px 14px;
      background: ${colours.bars} }
    nav { justify-content: space-between; padding: 14px 28px 6px; font-weight: 600 }
    header b { flex: 1 }
    footer { padding: 8px 10px 26px }
    footer p { flex: 1; display: flex; justify-content: space-between; padding: 9px 14px;
      border-radius: 22px; background: ${colours.field}; border: 1px solid #8883 }
    i { flex: none; display: grid; place-items: center; width: 36px; height: 36px;
      border-radius: 45%; background: #7f9bb3; color: #fff; font-style: normal }
    main { flex: 1; overflow: hidden; padding: 0 10px 8px }
    small, .hint { color: ${colours.faint} }
    small { font-size: 11px; line-height: 1.25; white-space: nowrap }
    main > small { display: block; margin: 12px 0 4px; text-align: center }
    main > small.receipt { margin: 2px 4px; text-align: right }
    .pill { padding: 4px 10px; border-radius: 10px; background: ${colours.left} }
    .name { margin: 8px 0 -6px 43px; font-size: 12px }
    .row { display: flex; align-items: end; gap: 6px; margin-top: 3px }
    .row.first { margin-top: 10px }
    .row i { align-self: start; height: 32px; visibility: hidden }
    .row.first i { visibility: visible }
    .right { flex-direction: row-reverse; text-align: right }
    .bubble { max-width: ${look.widest}; padding: ${look.padding}; border-radius: ${look.radius}px;
      background: ${colours.left}; text-align: left; white-space: pre-wrap;
      word-break: ${look.breaksWords ? 'normal' : 'keep-all'} }
    .right .bubble { background: ${colours.right}; color: ${colours.rightInk} }
    .bubble small { float: right; margin: 9px 0 -3px 9px }
    .right .bubble small { color: ${colours.faintOnRight ?? colours.faint} }
    .bubble u { color: #53bdeb; text-decoration: none; letter-spacing: -5px; margin-right: 4px }
    blockquote { margin: 2px -3px 4px; padding: 4px 8px; border-left: 4px solid #06cf9c;
      border-radius: 6px; background: #8882; font-size: 13px }
    aside { display: flex; justify-content: center; gap: 6px; padding: 6px; background: #8886 }
    kbd { width: 8.3%; padding: 9px 0; border-radius: 5px; background: ${colours.left};
      font: inherit; text-align: center }`;
}

/** One screen of a messenger. Each message is a `.bubble`, with its stamp, if any, in `data-time`. */
export function pageOf({ messages, look: name, dark, typing, fonts }: DrawnChat): string {
  const look: Look = LOOKS[name];
  const language = messages.some(({ text }) => /[가-힣]/.test(text)) ? 'ko' : 'en';
  const words = WORDS[language];
  const style = styleOf(look, dark ? look.dark : look.light, `${fonts ?? 'Drawn'}, Drawn`);
  const avatar = `<i>${words.name[0]}</i>`;
  const isInside = look.stamps === 'inside';

  const rows = messages.map(({ side, text, time, quoting }, at) => {
    const [previous, next] = [messages[at - 1], messages[at + 1]];
    const clock = clockIn(language, time);
    const isFirst = previous?.side !== side;
    const isSent = side === 'right';
    const opensHour = look.stamps === 'between' && previous?.time.slice(0, 2) !== time.slice(0, 2);
    const endsMinute = look.stamps === 'beside' && (next?.side !== side || next.time !== time);
    const shownTime = look.stamps !== 'between' || opensHour ? time : '';
    const parts = [
      opensHour && `<small>${words.today} ${clock}</small>`,
      !previous && !opensHour && `<small><span class="pill">${words.today}</span></small>`,
      isFirst && !isSent && look.sender === 'avatarAndName' && `<p class="name">${words.name}</p>`,
      `<div class="row ${side} ${isFirst ? 'first' : ''}">`,
      !isSent && look.sender && avatar,
      `<div class="bubble" data-time="${shownTime}">`,
      quoting && isInside && `<blockquote><b>${words.name}</b><br>${escaped(quoting)}</blockquote>`,
      escaped(text),
      isInside && `<small>${clock}${isSent ? ' <u>✓✓</u>' : ''}</small>`,
      '</div>',
      endsMinute && `<small>${isSent ? `${words.read}<br>` : ''}${clock}</small>`,
      '</div>',
      !next &&
        isSent &&
        look.stamps === 'between' &&
        `<small class="receipt">${words.read} ${clock}</small>`,
    ];
    return parts.filter(Boolean).join('');
  });
  const keyboard = KEYS.map((row) => `<aside>${row.replace(/./g, '<kbd>$&</kbd>')}</aside>`);
  const input = typing ? words.draft : `<span class="hint">${words.hint}</span>`;

  return `<!doctype html><style>${style}</style>
    <nav><span>11:42</span><span>5G 87%</span></nav>
    <header>‹ ${avatar}<b>${words.name}</b> ☰</header>
    <main>${rows.join('')}</main>
    <footer><p>${input}<span>+</span></p><i>↑</i></footer>
    ${typing ? keyboard.join('') : ''}`;
}
