import type { Catalogue } from '../en/index.ts';

export const texts: Catalogue['texts'] = {
  code: (code) => `인증번호 ${code}\n5분 안에 입력해 주세요. 다른 사람에게 알려 주지 마세요.`,
  invitation(teacher, place, asTeacher) {
    const sender = `${teacher.replace(/ ?선생님$/, '')} 선생님`.trim();
    return `${sender}이 ${place}에${asTeacher ? ' 공동 교사로' : ''} 초대했습니다. 이 번호로 로그인해 참여해 주세요.`;
  },
  notice: '읽지 않은 알림장이 있습니다.',
  homeMessage: '가정에서 보낸 메시지를 확인해 주세요.',
  urgent: '긴급 알림장입니다. 지금 확인해 주세요.',
  medication: '보호자의 요청이 확인을 기다리고 있습니다.',
  bundle: (count) => `읽지 않은 알림이 ${count}건 있습니다.`,
  moreClasses: (count) => ` 외 ${count}개 반`,
};
