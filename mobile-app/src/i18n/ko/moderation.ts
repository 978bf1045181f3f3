import type { Strings } from '../en';

export const moderation: Strings['moderation'] = {
  terms: '이용약관',
  agreement: '계속하면 이용약관에 동의하게 돼요.',
  report: { post: '이 글 신고', comment: '신고 또는 차단', class: '이 반 신고' },
  commentMenu: '{{name}} 님 신고 또는 차단',
  whoReads:
    '보호자에 대한 신고는 반 선생님께, 선생님이나 반에 대한 신고는 운영자에게 전달돼요. 누가 신고했는지는 운영자만 알 수 있어요.',
  reason: '신고 이유',
  chooseReason: '신고 이유를 골라 주세요.',
  reasons: {
    abuse: '욕설·괴롭힘',
    harmful: '아이에게 해로운 내용',
    privacy: '개인정보 노출',
    spam: '광고·사칭',
    other: '기타',
  },
  note: '자세한 내용 (선택)',
  send: '신고하기',
  sentTo: { teachers: '선생님께 신고를 전달했어요', operator: '운영자에게 신고를 전달했어요' },
  block: {
    action: '이 사람의 댓글 차단',
    title: '{{name}} 님의 댓글을 차단할까요?',
    message: '이 사람의 댓글이 더 이상 보이지 않아요. 상대에게는 알리지 않고, 설정에서 해제할 수 있어요.',
    teacherMessage:
      '나에게 남긴 답글까지, 이 선생님의 댓글이 모두 보이지 않아요. 알림장은 계속 받고, 설정에서 해제할 수 있어요.',
    confirm: '차단하기',
    done: '{{name}} 님의 댓글을 차단했어요',
    list: '댓글을 차단한 사람',
    undo: '차단 해제',
    undoFor: '{{name}} 님 차단 해제',
  },
  reports: {
    title: '신고된 댓글',
    empty: '확인할 신고가 없어요',
    seePost: '글에서 보기',
    keep: '그대로 두기',
    delete: '댓글 삭제',
  },
  errors: {
    account_suspended:
      '이용이 정지된 계정이에요. 이의 신청이나 계정 삭제는 이용약관에 있는 운영자 연락처로 문의해 주세요.',
  },
};
