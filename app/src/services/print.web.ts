import { asErrand } from './locking';

let frame: HTMLIFrameElement | undefined;

export function forgetPrintedPage(): void {
  frame?.remove();
}

/** expo-print would print the app itself here, so the page goes into a hidden frame. */
export async function printPage(html: string): Promise<void> {
  // Phone browsers read the frame for as long as their dialog is open, so it stays until the next.
  forgetPrintedPage();
  const sheet = (frame = document.createElement('iframe'));
  const fonts = [...document.querySelectorAll('link[rel=stylesheet]')].map(
    (link) => link.outerHTML,
  );
  sheet.setAttribute('sandbox', 'allow-same-origin allow-modals');
  sheet.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  sheet.srcdoc = html.replace('</head>', `${fonts.join('')}</head>`);
  await new Promise((resolve) => {
    sheet.onload = resolve;
    document.body.append(sheet);
  });
  await sheet.contentDocument?.fonts.ready;
  await asErrand(async () => sheet.contentWindow?.print());
}
