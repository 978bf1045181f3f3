import type { Catalogue } from '../en/index.ts';

export const roster: Catalogue['roster'] = {
  sheet: '명단',
  child: '아이 이름',
  number: (place) => `보호자 연락처 ${place}`,
  state: '참여 여부',
  joined: '참여',
  notJoined: '미참여',
};
