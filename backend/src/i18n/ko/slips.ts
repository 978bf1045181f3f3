export const slips = {
  sheet: '회신 결과',
  child: '이름',
  state: '회신 여부',
  answeredBy: '회신한 사람',
  answeredAt: '회신 일시',
  states: {
    answered: '회신 완료',
    disputed: '보호자 의견 다름',
    unanswered: '미회신',
    notJoined: '미회신 (미가입)',
  },
  teacher: '선생님',
  recordedBy: (teacher: string): string => `${teacher} (대신 입력)`,
};
