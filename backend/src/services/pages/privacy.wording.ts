export interface Topic {
  heading: string;
  /** A pair is a card with a title. */
  points: (string | [title: string, text: string])[];
}

export interface PageWording {
  title: string;
  lead: string;
  topics: Topic[];
}

const en: PageWording = {
  title: 'Privacy notice',
  lead: 'School Family carries news and notices between a class and its families. This page says what it keeps, why, and for how long.',
  topics: [
    {
      heading: 'What is kept, why, and for how long',
      points: [
        [
          'Your number, name, photo and settings',
          'To sign you in, match invitations and show who wrote what. Kept until you delete your account, or for 90 days after the account loses its number.',
        ],
        [
          "Your child's name and class",
          "To deliver what is meant for your child. Joining a class is the guardian's consent, and its time is recorded. Kept until you delete the child's data, or for 90 days after the child leaves the class.",
        ],
        [
          'Posts, photos, videos, audio and comments',
          'To share class news. Locations are removed from photos and videos. Kept until they or their author’s account are deleted. What is deleted is hidden at once, and erased within 8 days.',
        ],
        [
          'Medication requests, home messages and recordings',
          "So that teachers can care for your child and hear their work. A medication request is health information, and is sent only with your consent. Kept until the sender's account or the child's data is deleted.",
        ],
        [
          'Read receipts and notifications',
          'So that a teacher knows who has read a notice, and a text can follow when you have not. Kept as long as your account and what they are about.',
        ],
        [
          'Invitations',
          "The number, and the child's name, that a teacher entered. One that nobody joined is erased 30 days after it ends.",
        ],
        [
          'Sign-ins and devices',
          'To keep you signed in and notified. Kept until you sign out, or for a year after the last use.',
        ],
        [
          'Keyed hashes of numbers and network addresses',
          'To limit guessing and abuse. They expire within 30 days. Logs hold no names, numbers or content.',
        ],
      ],
    },
    {
      heading: 'Who sees it',
      points: [
        "A class's teachers see its members' names and numbers, its children, read receipts, requests and recordings.",
        'Other families see only your name, photo and comments under posts for the whole class. Your child’s other guardian shares the child’s posts, medication requests and recordings.',
        "Your number goes to the operator's text message provider, to deliver texts. A text never holds a child's name or what a post or request says.",
        'Nothing is sold, and there are no advertisements or trackers.',
      ],
    },
    {
      heading: 'Your choices',
      points: [
        "In Settings you can correct your profile, download your data, delete one child's data, or delete your account. If you have lost your number, ask the operator.",
        'A deleted account is hidden at once and usually erased within a minute, at the latest within 30 days. Backups lose it within 30 days. A receipt with no personal data remains.',
      ],
    },
  ],
};

const ko: PageWording = {
  title: '개인정보 처리방침',
  lead: '스쿨패밀리는 반과 가정 사이에 소식과 알림장을 전하는 서비스입니다. 어떤 정보를 왜, 얼마 동안 보관하는지 안내합니다.',
  topics: [
    {
      heading: '보관하는 정보, 목적, 기간',
      points: [
        [
          '전화번호, 이름, 프로필 사진, 설정',
          '로그인, 초대 확인, 작성자 표시에 사용합니다. 계정을 삭제할 때까지 보관하며, 번호를 잃은 계정은 90일 뒤에 삭제합니다.',
        ],
        [
          '자녀의 이름과 반',
          '자녀에게 해당하는 내용을 전하는 데 사용합니다. 반에 참여하는 것이 보호자의 동의이며, 동의한 시각을 기록합니다. 자녀 데이터를 삭제할 때까지 보관하며, 반을 떠난 자녀는 90일 뒤에 삭제합니다.',
        ],
        [
          '게시글, 사진, 동영상, 오디오, 댓글',
          '반 소식을 나누는 데 사용합니다. 사진과 동영상의 위치 정보는 제거합니다. 해당 내용이나 작성자의 계정을 삭제할 때까지 보관합니다. 삭제한 내용은 즉시 보이지 않게 되고 8일 안에 파기합니다.',
        ],
        [
          '투약 의뢰, 가정 메시지, 녹음',
          '선생님이 자녀를 돌보고 학습 결과를 듣는 데 사용합니다. 투약 의뢰는 건강 정보이므로 동의한 경우에만 전송합니다. 보낸 사람의 계정이나 자녀 데이터를 삭제할 때까지 보관합니다.',
        ],
        [
          '읽음 기록과 알림',
          '선생님이 알림장을 누가 읽었는지 확인하고, 읽지 않은 가정에 문자를 보내는 데 사용합니다. 계정과 해당 내용이 있는 동안 보관합니다.',
        ],
        [
          '초대',
          '선생님이 입력한 전화번호와 자녀 이름입니다. 참여하지 않은 초대는 종료되고 30일 뒤에 파기합니다.',
        ],
        [
          '로그인 기록과 기기',
          '로그인 유지와 알림 전달에 사용합니다. 로그아웃할 때까지, 또는 마지막 사용 후 1년 동안 보관합니다.',
        ],
        [
          '전화번호와 접속 주소의 암호화된 해시값',
          '무단 접근 시도와 남용을 막는 데 사용하며 30일 안에 만료됩니다. 서버 로그에는 이름, 번호, 내용을 남기지 않습니다.',
        ],
      ],
    },
    {
      heading: '볼 수 있는 사람',
      points: [
        '반의 선생님은 구성원의 이름과 전화번호, 자녀, 읽음 기록, 요청, 녹음을 볼 수 있습니다.',
        '다른 가정은 반 전체 게시글에 남긴 댓글과 작성자의 이름, 사진만 볼 수 있습니다. 같은 자녀의 다른 보호자는 자녀의 게시글, 투약 의뢰, 녹음을 함께 봅니다.',
        '문자 발송을 위해 전화번호를 운영자의 문자 발송 업체에 전달합니다. 문자에는 자녀 이름이나 게시글, 요청의 내용을 담지 않습니다.',
        '정보를 판매하지 않으며 광고나 추적 도구를 사용하지 않습니다.',
      ],
    },
    {
      heading: '이용자의 권리',
      points: [
        '설정에서 프로필 수정, 내 데이터 내려받기, 자녀 데이터 삭제, 계정 삭제를 할 수 있습니다. 번호를 잃어 로그인할 수 없다면 운영자에게 요청해 주세요.',
        '삭제한 계정은 즉시 보이지 않게 되고 보통 1분 안에, 늦어도 30일 안에 파기합니다. 백업에서도 30일 안에 사라집니다. 개인정보가 없는 삭제 확인서만 남습니다.',
      ],
    },
  ],
};

export const privacyWording = { en, ko };
