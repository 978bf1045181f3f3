import type { PageWording } from './privacy.wording.ts';

const en: PageWording = {
  title: 'Delete your account',
  lead: 'You need only your phone number and the code that we text to it. Before anything is deleted, you see what would go and can download a copy. There is no undo.',
  topics: [
    {
      heading: 'What goes',
      points: [
        'Your number, profile, posts, photos, comments, requests, recordings, read receipts and notifications, and any child who has no other guardian.',
        'Everyone stops seeing them at once. They are usually erased within a minute, at the latest within 30 days.',
      ],
    },
    {
      heading: 'What stays',
      points: [
        'What belongs to others: a class with other members, a child with another guardian, and recordings that families made for your posts.',
        'A receipt with no personal data, and backups for up to 30 days.',
      ],
    },
  ],
};

const ko: PageWording = {
  title: '계정 삭제',
  lead: '전화번호와 문자로 받은 인증번호만 있으면 됩니다. 삭제하기 전에 무엇이 지워지는지 확인하고 사본을 내려받을 수 있습니다. 삭제하면 되돌릴 수 없습니다.',
  topics: [
    {
      heading: '삭제되는 것',
      points: [
        '전화번호, 프로필, 게시글, 사진, 댓글, 요청, 녹음, 읽음 기록, 알림, 그리고 다른 보호자가 없는 자녀의 정보가 삭제됩니다.',
        '즉시 아무도 볼 수 없게 되고 보통 1분 안에, 늦어도 30일 안에 파기합니다.',
      ],
    },
    {
      heading: '남는 것',
      points: [
        '다른 구성원이 있는 반, 다른 보호자가 있는 자녀, 내 게시글에 다른 가정이 제출한 녹음은 그분들에게 남습니다.',
        '개인정보가 없는 삭제 확인서가 남고, 백업은 최대 30일 동안 보관됩니다.',
      ],
    },
  ],
};

export const deleteAccountWording = { en, ko };
