import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { forgetPrintedPage } from '../services/print.web';
import type { ConcealableProps } from './Concealable';

/** Takes its children out of the document, and keeps their state. */
export function Concealable({ concealed, children }: ConcealableProps): ReactNode {
  const host = useRef<HTMLDivElement>(null);
  const scrolled = useRef<[Element, number][]>([]);
  const [content] = useState(() => {
    const element = document.createElement('div');
    element.style.display = 'contents';
    return element;
  });
  // Nothing can be measured outside the document, so a locked start draws nothing yet.
  const [wasShown, setWasShown] = useState(!concealed);
  if (!concealed && !wasShown) setWasShown(true);

  useLayoutEffect(() => {
    if (concealed) return;
    host.current?.append(content);
    for (const [element, top] of scrolled.current) element.scrollTop = top;
    return () => {
      scrolled.current = [...content.querySelectorAll('*')]
        .filter(({ scrollTop }) => scrollTop > 0)
        .map((element) => [element, element.scrollTop]);
      content.remove();
      forgetPrintedPage();
    };
  }, [concealed, content]);

  return (
    <>
      <div ref={host} style={{ display: 'contents' }} />
      {wasShown && createPortal(children, content)}
    </>
  );
}
