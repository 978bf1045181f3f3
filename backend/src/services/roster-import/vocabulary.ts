/** The words that lists use, as regular-expression alternatives. */

export const RELATIONS =
  '어머[니님]|아버[지님]|엄마|아빠|학부모님?|부모님?|보호자|양육자|[외친]?할머[니님]|[외친]?할아버[지님]|외?조부모|외?조[부모]|[부모]친';
/** Short for a relation, and written onto the child's name: 민준맘. */
export const NICKNAMES = '맘|마미|파파|대디|이모님|고모님';
/** Too short to be told from a syllable of a name unless they stand alone. */
export const SHORT_RELATIONS = `${NICKNAMES}|[부모父母]|이모|고모|외?삼촌|(?:grand)?(?:mother|father|mom|mum|dad|parent)s?|mommy|daddy|grand[mp]a|guardians?|aunt|uncle`;
export const CHILDREN = '학생|원아|유아|아동|자녀|원생|영아|어린이|아이|student|child|pupil|kid';
export const STAFF =
  '담임|교사|선생님?|원장님?|원감|교장|교감|교무실|행정실|사무실|문의|담당자?|작성자|teacher|principal|office';
/** People and places around a child who are not guardians. */
export const OUTSIDERS =
  '학원|도우미|시터|돌봄|픽업|[등하]원|기사|차량|병원|academy|helper|sitter|nanny|pick.?up|driver|doctor';
export const EMERGENCY = '비상|긴급|emergency';
export const FIXED_LINES = '집|자택|직장|회사|유선|일반 ?전화|팩스|home|house|work|office|landline|fax';
export const MOBILES = '휴대|핸드폰|폰|h\\.?p|c\\.?p|mobile|cell';
export const PHONES = `${MOBILES}|연락처|연락망|전화|phone|tel(?![a-z])`;

/** A one-syllable relation counts alone, or before a word that a heading or a note would put there. */
function alone(syllable: string): string {
  return `(?<![가-힣])[친생]?${syllable}(?=[^가-힣]|$|친|[는와만]|에게|접근|번호|${PHONES}|연락)`;
}

export const RELATIVES = {
  mother: new RegExp(`엄마|어머[니님]|맘|母|\\b(?:mother|mom|mum)|${alone('모')}`, 'i'),
  father: new RegExp(`아빠|(?<!할)아버[지님]|父|\\b(?:father|dad)|${alone('부')}`, 'i'),
  other: /할머|할아버|조[부모]|[이고]모|삼촌|grand|aunt|uncle/i,
};

/** Family names, from the most common; together they cover nearly everyone in Korea. */
export const SURNAMES =
  '김이박최정강조윤장임한오서신권황안송전홍유고문양손배백허남심노하곽성차주우구민류나진지엄채원천방공현함변염여추도소석선설마길연위표명기반라왕금옥육인맹제모탁국어은편용예경봉사부가복태목형피두감음빈동온호범좌팽승간상갈단견당계옹시화';
