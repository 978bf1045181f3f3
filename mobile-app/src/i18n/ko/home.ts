import type { Strings } from '../en';

export const home: Strings['home'] = {
  title: '오늘 챙길 일',
  nothing: '지금은 챙길 일이 없어요',
  parentOf: '{{names}} 보호자',
  kinds: { slip: '회신서', notice: '알림장', dose: '투약', message: '메시지' },
  unread: '아직 안 읽음',
  moreUnread: '안 읽은 알림장 더 보기',
  unanswered: '확인 필요',
  todaysDose: '오늘의 투약',
  formerChild: '반을 떠난 아이',
  doseForParent: {
    sent: '선생님 확인을 기다리고 있어요',
    acknowledged: '선생님이 확인했어요',
    completed: '투약을 마쳤어요',
    cancelled: '취소되어 투약하지 않아요',
  },
  doseForTeacher: {
    withdrawn: '철회됨 · 투약하지 마세요',
    overdue: '투약 시간이 지났어요',
    acknowledged: '투약 예정',
  },
};
