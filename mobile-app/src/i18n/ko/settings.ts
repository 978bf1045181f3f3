import type { Strings } from '../en';

export const settings: Strings['settings'] = {
  profile: '프로필',
  editProfile: '이름과 사진 수정',
  children: '우리 아이',
  childrenHint: '이름 수정, 형제자매 추가',
  notifications: '알림',
  pushHint: '알림을 꺼도 알림 탭에서는 볼 수 있어요.',
  pushes: {
    news: '반 소식',
    notice: '알림장과 확인 요청',
    learning: '학습 자료와 녹음',
    comment: '댓글',
    request: '투약 의뢰와 가정 메시지',
    invitation: '초대',
  },
  followUp: '놓친 소식 문자로 받기',
  followUpHint:
    '읽지 않은 알림장과 메시지, 마감이 다가온 회신을 문자로 알려 드려요. 긴급 알림장과 투약 의뢰 문자는 꺼도 가요.',
  untilIRead: '다른 보호자가 읽어도 받기',
  untilIReadHint: '내가 직접 읽지 않은 알림장은 모두 문자로 알려 드려요.',
  language: '언어',
  deviceLanguage: '기기 설정',
  languageHint: '문자도 이 언어로 보내 드려요.',
  account: '계정',
  signOut: '로그아웃',
  signOutTitle: '로그아웃할까요?',
  signOutMessage: '이 기기에 저장된 게시글과 보내지 않은 글, 녹음이 지워져요. 계정은 그대로 남아요.',
  signOutOthers: '다른 기기에서 로그아웃',
  deleteAccount: '계정과 데이터 삭제',
};
