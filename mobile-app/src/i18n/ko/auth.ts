import type { Strings } from '../en';

export const auth: Strings['auth'] = {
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
    sms_unconfirmed: '문자가 늦어지고 있어요. 인증번호가 오면 입력하고, 오지 않으면 다시 받아 주세요.',
    wrong_answer: '이름이 일치하지 않아요.',
    challenge_locked: '여러 번 틀렸어요. {{wait}} 후에 다시 시도하거나 새 계정으로 시작해 주세요.',
    challenge_expired: '인증 시간이 지났어요. 인증번호를 다시 받아 주세요.',
    number_taken: '이미 계정이 있는 번호예요. 계정은 합칠 수 없어 아무것도 바꾸지 않았어요.',
    same_number: '지금 쓰고 있는 번호예요.',
  },
};
