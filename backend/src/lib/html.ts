import escapeHtml from 'escape-html';

/** Text that is already safe to put in a page. Only `html` makes it. */
class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}
export type { Markup };

type Part = Markup | string | number | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  return part || part === 0 ? escapeHtml(String(part)) : '';
}

/** A template whose values are escaped, unless they are themselves made by it. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(literals.map((literal, index) => literal + sourceOf(parts[index])).join(''));
}

const STYLE = new Markup(`
body { max-width: 720px; margin: 0 auto; padding: 16px 16px 48px; background: #f8fafc; color: #0f172a;
  font: 16px/1.6 Pretendard, system-ui, sans-serif; word-break: keep-all; overflow-wrap: anywhere }
header { margin: 8px 0 16px; padding: 20px; border-radius: 16px; background: #1f3f8f; color: #fff }
header a, header small { color: #dbeafe }
h1 { margin: 0; font-size: 24px; line-height: 1.35 } h2 { margin: 28px 0 8px; font-size: 18px } h3 { margin: 0; font-size: 16px }
p { margin: 6px 0 } ul, ol { margin: 6px 0; padding-left: 22px } a { color: #1d4ed8 } small { color: #475569; font-size: 14px }
section + section { margin-top: 56px }
article { margin: 8px 0; padding: 14px; border: 1px solid #dbe7fb; border-radius: 16px; background: #fff }
blockquote { margin: 8px 0 0; padding-left: 12px; border-left: 2px solid #e2e8f0 }
img, video { max-width: 100%; max-height: 240px; margin: 4px 4px 0 0; border-radius: 8px } audio { display: block; max-width: 100% }
.typed { white-space: pre-wrap }
.button { display: block; margin: 16px 0; padding: 12px 16px; border-radius: 12px; background: #1d4ed8; color: #fff;
  font-weight: 700; text-align: center; text-decoration: none }
`);

/** All of a page up to its content. HTML needs no closing tags after that, so content can be streamed. */
export function pageStart(language: string, title: string): Markup {
  // prettier-ignore
  return html`<!doctype html><html lang="${language}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${STYLE}</style>`;
}
