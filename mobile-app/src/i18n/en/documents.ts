export const documents = {
  pages_one: '{{count}} page',
  pages_other: '{{count}} pages',
  page: 'Page {{page}} of {{total}}',
  firstPage: 'First page of {{name}}',
  more: 'and {{number}} more',
  morePages: 'More pages ({{number}} left)',
  zoomHint: 'Opens the page to zoom in',
  asPages: 'Pages',
  asText: 'Read as text',
  noText: 'This page is a picture, so it has no text to show. Read it under "Pages".',
  downloadOnly: 'Save it to open it',
  save: 'Save file',
  share: 'Share',
  previewHint: 'Families see it like this. Tap a page to check it.',
  preferPdf:
    'Families must download this file and open it in another app. Send it as a PDF, and they can read it right here.',
};
