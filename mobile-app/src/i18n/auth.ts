export const en = {
  welcome: {
    headline: 'Class news,\nstraight home',
    subline: 'Notices, photos and news from your child’s class, all in one place.',
    invited: 'To see your invitation, sign in with the number that you gave the teacher.',
    start: 'Get started',
    noPassword: 'All you need is your mobile number.',
  },
  number: {
    title: 'What is your number?',
    intro: 'We will text you a code. If you are new here, this also signs you up.',
    label: 'Phone number',
    send: 'Send code',
  },
  code: {
    title: 'Check your messages',
    intro: 'We sent a code to {{phone}}. It works for 5 minutes.',
    label: '6-digit code',
    verify: 'Verify',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{wait}}',
    resent: 'We sent a new code.',
    knownOnly:
      'We are very busy, so today codes go only to numbers that have an account or an invitation. If none comes, try again tomorrow.',
  },
  challenge: {
    title: 'Is this your account?',
    intro:
      'This number has an account that has not been used for a long time. Numbers change hands, so we ask one question first.',
    label: 'Your child’s name',
    hint: 'If the account has no child, enter the name on its profile.',
    open: 'Open my account',
  },
  fresh: {
    intro: 'New to this number, or never used this app?',
    start: 'Start a new account',
    title: 'Start a new account?',
    message:
      'The old account loses this number and cannot be opened with it again. You start with no classes.',
    confirm: 'Start new',
  },
  profile: {
    title: 'Set up your profile',
    intro: 'Your classes see this name and photo. The photo is optional.',
    name: 'Your name',
    nameHint: 'For example, “Kim Seoyeon” or “Minjun’s mom”.',
    otherNumber: 'Use another number',
  },
  change: {
    title: 'Change my number',
    intro: 'Your classes, children and posts all stay. {{phone}} will no longer open this account.',
    label: 'New phone number',
    done: 'Your number is now {{phone}}.',
  },
  others: {
    title: 'Sign out other devices?',
    message:
      'They are signed out, and erase what they saved when they next connect. This device stays signed in.',
    confirm: 'Sign them out',
    done: 'Your other devices are signed out.',
  },
  errors: {
    wrong_code: 'The code is wrong or has expired.',
    code_locked: 'Too many wrong codes. Try again in {{wait}}.',
    sms_failed: 'The code could not be sent. Try again.',
    wrong_answer: 'That name does not match.',
    challenge_locked: 'Too many wrong answers. Try again in {{wait}}, or start a new account.',
    challenge_expired: 'This sign-in has expired. Ask for a new code.',
    number_taken: 'That number already has an account. Accounts cannot be merged, so nothing was changed.',
    same_number: 'That is already your number.',
  },
};

export const ko: typeof en = {
  welcome: {
    headline: '교실 소식을\n집에서 바로',
    subline: '알림장부터 사진까지, 우리 아이 반 소식을 한곳에서 받아 보세요.',
    invited: '선생님께 알려 드린 번호로 로그인하면 초대를 확인할 수 있어요.',
    start: '시작하기',
    noPassword: '휴대폰 번호만 있으면 돼요.',
  },
  number: {
    title: '휴대폰 번호를 알려 주세요',
    intro: '문자로 인증번호를 보내 드려요. 처음이라면 가입도 함께 돼요.',
    label: '휴대폰 번호',
    send: '인증번호 받기',
  },
  code: {
    title: '문자를 확인해 주세요',
    intro: '{{phone}} 번호로 인증번호를 보냈어요. 5분 안에 입력해 주세요.',
    label: '인증번호 6자리',
    verify: '확인',
    resend: '인증번호 다시 받기',
    resendIn: '{{wait}} 후 다시 받기',
    resent: '인증번호를 다시 보냈어요.',
    knownOnly:
      '요청이 많아 오늘은 계정이 있거나 초대받은 번호에만 인증번호를 보내요. 문자가 오지 않으면 내일 다시 시도해 주세요.',
  },
  challenge: {
    title: '본인 계정이 맞나요?',
    intro: '이 번호에 오랫동안 쓰지 않은 계정이 있어요. 번호 주인이 바뀌었을 수 있어 한 가지만 확인할게요.',
    label: '아이 이름',
    hint: '등록한 아이가 없다면 프로필 이름을 입력해 주세요.',
    open: '내 계정 열기',
  },
  fresh: {
    intro: '새로 받은 번호이거나 이 앱이 처음인가요?',
    start: '새 계정으로 시작하기',
    title: '새 계정으로 시작할까요?',
    message: '이전 계정은 이 번호로 다시 열 수 없어요. 참여한 반 없이 새로 시작해요.',
    confirm: '새로 시작',
  },
  profile: {
    title: '프로필을 만들어 주세요',
    intro: '같은 반에 보이는 이름과 사진이에요. 사진은 넣지 않아도 돼요.',
    name: '이름',
    nameHint: '예: 김서연, 민준 엄마',
    otherNumber: '다른 번호 사용하기',
  },
  change: {
    title: '휴대폰 번호 변경',
    intro: '반, 아이, 게시글은 그대로 남아요. 지금 번호({{phone}})로는 더 이상 이 계정을 열 수 없어요.',
    label: '새 휴대폰 번호',
    done: '{{phone}} 번호로 변경했어요.',
  },
  others: {
    title: '다른 기기에서 로그아웃할까요?',
    message:
      '다른 기기는 로그아웃되고, 다음에 연결될 때 저장된 내용도 지워져요. 이 기기는 그대로 쓸 수 있어요.',
    confirm: '모두 로그아웃',
    done: '다른 기기에서 모두 로그아웃했어요.',
  },
  errors: {
    wrong_code: '인증번호가 틀렸거나 시간이 지났어요.',
    code_locked: '인증번호를 여러 번 틀렸어요. {{wait}} 후에 다시 시도해 주세요.',
    sms_failed: '인증번호를 보내지 못했어요. 다시 시도해 주세요.',
    wrong_answer: '이름이 일치하지 않아요.',
    challenge_locked: '여러 번 틀렸어요. {{wait}} 후에 다시 시도하거나 새 계정으로 시작해 주세요.',
    challenge_expired: '인증 시간이 지났어요. 인증번호를 다시 받아 주세요.',
    number_taken: '이미 계정이 있는 번호예요. 계정은 합칠 수 없어 아무것도 바꾸지 않았어요.',
    same_number: '지금 쓰고 있는 번호예요.',
  },
};
