/** Markup that `html` built. Anything else that it is given is text. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = string | number | null | undefined | Markup | readonly Content[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  return String(content ?? '').replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(parts.map((part, place) => part + sourceOf(contents[place])).join(''));
}
