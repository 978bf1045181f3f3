import type { Strings } from '../en';

export const classes: Strings['classes'] = {
  list: {
    greeting: '{{name}} 님, 안녕하세요',
    heading: '우리 반',
    empty: '아직 참여한 반이 없어요. 반을 만들거나 선생님께 내 번호로 초대를 요청해 보세요.',
    invitations: '받은 초대',
    noInvitations: '새 초대가 없어요',
    unread: '안 읽음 {{number}}개',
  },
  create: {
    title: '반 만들기',
    intro: '이름만 정하면 돼요. 반을 만들면 선생님이 되고, 바로 보호자를 초대할 수 있어요.',
    name: '반 이름',
    namePlaceholder: '해바라기반',
    institution: '기관 이름 (선택)',
    institutionPlaceholder: '한빛유치원',
  },
  home: {
    title: '우리 반',
    timeline: '타임라인',
    notices: '알림장',
    album: '앨범',
    learning: '학습',
    requests: '투약·메시지',
    waiting: '확인하지 않은 요청 {{number}}건',
    invite: '초대',
    inviteParents: '보호자 초대',
    members: '구성원',
    newPost: '새 글 쓰기',
  },
  timeline: {
    empty: '아직 올라온 글이 없어요',
    parentHint: '선생님이 소식과 알림장을 올리면 여기에 보여요.',
    teacherHint: '우리 반의 첫 소식을 전해 보세요.',
    inviteHint: '먼저 휴대폰 번호로 보호자를 초대해 보세요. 참여하기 전에 올린 글도 볼 수 있어요.',
    invite: '휴대폰 번호로 초대하기',
    write: '글 쓰기',
  },
  notices: {
    empty: '아직 알림장이 없어요',
    parentHint: '선생님이 알림장을 보내면 여기에 보여요.',
    teacherHint: '종이 대신 알림장을 보내고, 누가 읽었는지 확인해 보세요.',
  },
  archived: '보관됨',
  readOnly: '보관된 반이에요. 새로 올릴 수는 없어요.',
  lost: '더 이상 이 반의 구성원이 아니에요',
};
