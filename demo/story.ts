// Every name here is made up, and the numbers are in the 010-0000 block.
import type { PostKind } from '@school-family/contract';
import type { PictureName } from './pictures.ts';

export const exampleClass = { name: '해바라기반', institutionName: '예시 유치원' };
export const teacherName = '김서연';

export const joinedChildren = [
  '이하준',
  '박서아',
  '최도윤',
  '정지우',
  '강시우',
  '윤하린',
  '장은우',
  '임수아',
  '한유준',
  '오채원',
];
/** Invited, and yet to join. */
export const invitedChildren = ['송예린', '문지호'];

export interface StoryPost {
  kind: PostKind;
  title?: string;
  body: string;
  pictures?: PictureName[];
  /** Children, by their place in `joinedChildren`. */
  onlyFor?: number[];
  readBy?: number[];
  comments?: [by: number | 'teacher', body: string][];
}

/** Oldest first. */
export const posts: StoryPost[] = [
  {
    kind: 'notice',
    title: '해바라기반에 오신 것을 환영합니다',
    body: '안녕하세요, 담임 김서연입니다.\n\n앞으로 종이 가정통신문 대신 이곳에서 알림장을 보내 드립니다. 투약 의뢰와 전하실 말씀은 위쪽의 ‘투약·메시지’에서 남겨 주세요.\n\n(이 반의 이름과 글, 그림은 모두 예시입니다.)',
    readBy: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9],
  },
  {
    kind: 'news',
    body: '미술 시간에 색종이로 무지개와 바닷속, 노란 버스를 꾸몄어요. 완성한 작품은 금요일에 가정으로 보내 드릴게요.',
    pictures: ['rainbow', 'sea', 'bus'],
    comments: [[3, '지우가 물고기 만들었다고 하루 종일 자랑했어요.']],
  },
  {
    kind: 'learning',
    title: '함께 읽어요: 「해바라기 씨앗」',
    body: '아이와 한 줄씩 번갈아 읽고, 녹음해서 보내 주세요.\n\n작은 씨앗 하나, 흙 이불 덮고 쿨쿨.\n빗방울이 똑똑, 이제 그만 일어나렴.\n해님 따라 쑥쑥, 내 키보다 커졌네!',
  },
  {
    kind: 'news',
    body: '하준이가 오늘 친구와 힘을 모아 블록으로 큰 집을 지었어요. 무너져도 울지 않고 다시 쌓는 모습이 대견했답니다.',
    pictures: ['blocks'],
    onlyFor: [0],
    comments: [
      [0, '집에서도 많이 칭찬해 줄게요. 감사합니다!'],
      ['teacher', '네, 내일은 다리도 만들겠대요.'],
    ],
  },
  {
    kind: 'notice',
    title: '금요일 숲 체험 안내',
    body: '이번 주 금요일에 어린이 숲 놀이터로 체험 학습을 갑니다.\n\n· 등원: 오전 9시까지\n· 옷차림: 원복 체육복, 운동화\n· 준비물: 도시락, 물, 모자, 돗자리\n\n멀미약이 필요하면 목요일까지 투약 의뢰를 보내 주세요.',
    readBy: [1, 2, 3, 5, 6, 8, 9],
    comments: [
      [1, '비가 와도 가나요?'],
      ['teacher', '비가 오면 다음 주 금요일로 미루고, 아침 8시 전에 알려 드릴게요.'],
    ],
  },
  {
    kind: 'news',
    title: '텃밭에 다녀왔어요',
    body: '함께 심은 고구마를 캐고, 훌쩍 자란 해바라기와 키도 재 보았어요.',
    pictures: ['sunflowers', 'harvest', 'walk'],
    comments: [
      [5, '하린이가 캔 고구마, 저녁에 맛있게 먹었어요.'],
      [2, '해바라기가 정말 많이 컸네요!'],
    ],
  },
];

/** The latest notice: the paper in letter.ts, with a slip. */
export const paperNotice = {
  title: '과학관 현장체험학습 안내',
  body: '가정통신문을 읽어 보시고 참가 여부를 회신해 주세요.',
  question: {
    prompt: '현장체험학습 참가에 동의하시나요?',
    type: 'one' as const,
    options: ['동의', '동의하지 않음'],
  },
  daysToAnswer: 5,
  /** For each option, the children whose guardians chose it. */
  chosenBy: [[1, 2, 3, 5, 6, 8], [9]],
};

export const medication = {
  medicineName: '감기약 (시럽)',
  dose: '5ml',
  times: ['12:30'],
  notes: '점심 먹고 먹여 주세요. 냉장 보관입니다.',
};
export const homeMessage = '오늘은 할머니께서 4시에 데리러 가십니다.';
