import type { Catalogue } from '../en/index.ts';

export const download: Catalogue['download'] = {
  title: '나의 스쿨패밀리 데이터',
  about:
    '시각은 한국 시간 기준입니다. data.json에는 이 내용과 함께 읽음 기록, 알림, 로그인 기록이 들어 있습니다.',
  back: '내 데이터 전체',
  sections: {
    classes: '반',
    children: '자녀',
    answers: '회신서',
    requests: '투약 의뢰와 메시지',
    recordings: '녹음',
    comments: '내 댓글',
    uploads: '프로필 사진과 기타 파일',
  },
  question: '회신서',
  editedSinceLeaving: '반을 떠난 뒤에 수정된 글이라 본문은 담지 않았습니다.',
  scheduled: '예약됨',
  none: '없음',
  photo: '사진',
  roles: { teacher: '선생님', parent: '보호자', left: '나간 반' },
  postKinds: { news: '소식', notice: '알림장', learning: '학습' },
  requestTypes: { medication: '투약 의뢰', home: '가정 메시지' },
  requestStates: {
    sent: '보냄',
    acknowledged: '확인됨',
    completed: '완료',
    withdrawn: '철회됨',
    cancelled: '취소됨',
  },
  missing: '다음 파일은 서버에 없어 담지 못했습니다. 내려받는 동안 삭제되었을 수 있습니다.',
  notice: {
    title: '간직할 사진과 글을 미리 내려받아 주세요',
    body: (link) =>
      `제 계정을 곧 삭제할 예정입니다. 그동안 이 반에 제가 올린 글과 사진, 문서도 함께 지워집니다.\n\n간직하고 싶은 것은 지금 설정의 ‘내 데이터 내려받기’나 아래 링크에서 내려받아 주세요.\n${link}`,
  },
};
