import type { SchoolClass } from '@school-family/contract';
import { currentLanguage, t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import type { Strings } from '@/i18n/en';
import { colors } from '@/theme';
import { qrOutline } from './qr';

interface Letter {
  schoolClass: Pick<SchoolClass, 'name' | 'institutionName'>;
  teacher: string;
  /** The link that the invitation text carries. */
  url: string;
}

// Lines and no fills, so that it survives a black-and-white copier.
const STYLE = `
  @page { size: A4; margin: 14mm 16mm }
  body { margin: 0; color: ${colors.text}; word-break: keep-all; overflow-wrap: anywhere;
    font: 11pt/1.5 Pretendard, 'Apple SD Gothic Neo', 'Malgun Gothic', 'Noto Sans KR', sans-serif }
  header { display: flex; justify-content: space-between; gap: 8mm; padding-bottom: 2mm;
    border-bottom: 2pt solid ${colors.navy}; color: ${colors.navy}; font-weight: bold }
  header :first-child { flex: none }
  h1 { margin: 7mm 0 5mm; font-size: 18pt; line-height: 1.3; text-align: center }
  h2 { margin: 0 0 2mm; font-size: 14pt; color: ${colors.navy} }
  p { margin: 2mm 0 }
  .genuine { margin: 7mm 0; padding: 5mm 6mm 3mm; border: 1.5pt solid ${colors.navy}; border-radius: 3mm }
  .address { font-size: 17pt; font-weight: bold; text-align: center }
  .how { display: flex; align-items: center; gap: 6mm }
  ol { margin: 0; padding-left: 6mm }
  li { margin: 2mm 0 }
  svg { flex: none; width: 56mm; height: 56mm }
  .small { font-size: 10pt; color: ${colors.secondary} }
  footer { margin-top: 9mm; text-align: center }
  footer b { font-size: 15pt }`;

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** One A4 page for the children to take home. Families distrust a link in a text, and trust paper from the teacher. */
export function letterHtml({ schoolClass, teacher, url }: Letter): string {
  const names = { className: schoolClass.name, teacher, appName: t('common.appName') };
  const say = (key: keyof Strings['letter']): string => escaped(t(`letter.${key}`, names));
  const { side, outline } = qrOutline(url);
  return `<!doctype html>
<html lang="${currentLanguage()}">
<head><meta charset="utf-8"><title>${say('title')}</title><style>${STYLE}</style></head>
<body>
  <header><span>${say('kind')}</span><span>${escaped(schoolClass.institutionName ?? '')}</span></header>
  <h1>${say('title')}</h1>
  <p>${say('greeting')}</p>
  <section class="genuine">
    <h2>${say('genuineTitle')}</h2>
    <p>${say('genuine')}</p>
    <p class="address">${escaped(new URL(url).origin)}/</p>
    <p class="small">${say('never')}</p>
  </section>
  <section class="how">
    <div>
      <h2>${say('howTitle')}</h2>
      <ol><li>${say('open')}</li><li>${say('signIn')}</li><li>${say('join')}</li></ol>
    </div>
    <svg viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges"><path d="${outline}"/></svg>
  </section>
  <p class="small">${say('privacy')}</p>
  <footer><p>${formatMonth(Date.now())}</p><b>${say('signature')}</b></footer>
</body>
</html>`;
}
