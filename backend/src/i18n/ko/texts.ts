import type { Catalogue } from '../en/index.ts';

export const texts: Catalogue['texts'] = {
  code: (code) => `인증번호 ${code}\n5분 안에 입력해 주세요. 다른 사람에게 알려 주지 마세요.`,
  invitation(teacher, place, asTeacher) {
    const sender = `${teacher.replace(/ ?선생님$/, '')} 선생님`.trim();
    return `${sender}이 ${place}에${asTeacher ? ' 공동 교사로' : ''} 초대했습니다. 이 번호로 로그인해 참여해 주세요.`;
  },
  notice: '새 알림장이 있습니다',
  homeMessage: '가정 메시지가 왔습니다',
  reminder: '알림장을 확인해 주세요',
  slip: '회신을 부탁드립니다',
  urgent: '긴급 알림장이 있습니다',
  medication: '보호자 의뢰가 있습니다',
  dose_cancelled: '의뢰 취소! 꼭 확인하세요',
  several: {
    unread: (count) => `확인할 알림이 ${count}건 있습니다`,
    medication: (count) => `보호자 의뢰가 ${count}건 있습니다`,
    dose_cancelled: (count) => `의뢰 ${count}건 취소! 꼭 확인하세요`,
  },
  moreClasses: (count) => ` 외 ${count}`,
};
