import type { Strings } from '../en';

export const documents: Strings['documents'] = {
  pages_one: '{{count}}쪽',
  pages_other: '{{count}}쪽',
  page: '{{total}}쪽 중 {{page}}쪽',
  firstPage: '{{name}} 첫 쪽',
  more: '외 {{number}}개',
  morePages: '이어서 보기 ({{number}}쪽 남음)',
  zoomHint: '크게 볼 수 있어요',
  asPages: '문서로 보기',
  asText: '글로 읽기',
  noText: '그림으로 된 쪽이라 글을 가져올 수 없어요. ‘문서로 보기’에서 확인해 주세요.',
  downloadOnly: '저장해서 여는 파일',
  save: '파일 저장',
  share: '공유',
  previewHint: '보호자에게 이렇게 보여요. 눌러서 확인해 보세요.',
  preferPdf: '이 파일은 보호자가 내려받아 다른 앱으로 열어야 해요. PDF로 보내면 앱에서 바로 읽을 수 있어요.',
};
