import type { Catalogue } from '../en/index.ts';

export const pages: Catalogue['pages'] = {
  appName: '스쿨패밀리',
  contact: '운영자 문의',
  noContact: '초대한 학교나 유치원에 문의해 주세요.',
  start: '전화번호로 계속하기',
};
