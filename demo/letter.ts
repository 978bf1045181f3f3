// The example class's paper notice: two A4 pages, laid out as a kindergarten would print them.
import { pdfOf, textAt } from '../backend/test/support/pdf.ts';

const [LEFT, WIDTH, ROW, LABEL] = [60, 475, 36, 120];

const inColour = (rgb: string, drawing: string): string => `q ${rgb} rg ${rgb} RG\n${drawing}Q\n`;
const inNavy = (drawing: string): string => inColour('0.12 0.25 0.56', drawing);

function lines(top: number, ...texts: string[]): string {
  return texts.map((text, row) => textAt(LEFT, top - row * 26, text, 14)).join('');
}

function heading(title: string): string {
  const band = inColour('0.86 0.91 0.98', `${LEFT} 705 ${WIDTH} 80 re f\n`);
  return (
    band + inNavy(textAt(LEFT + 20, 760, '예시 유치원 가정통신문', 12) + textAt(LEFT + 20, 724, title, 26))
  );
}

function table(top: number, rows: [label: string, text: string][]): string {
  return rows
    .map(([label, text], row) => {
      const bottom = top - (row + 1) * ROW;
      return [
        inColour('0.95 0.96 0.98', `${LEFT} ${bottom} ${LABEL} ${ROW} re f\n`),
        inNavy(`0.5 w ${LEFT} ${bottom} ${LABEL} ${ROW} re ${LEFT} ${bottom} ${WIDTH} ${ROW} re S\n`),
        textAt(LEFT + 14, bottom + 13, label, 14),
        textAt(LEFT + LABEL + 14, bottom + 13, text, 14),
      ].join('');
    })
    .join('');
}

const firstPage = [
  heading('어린이 과학관 현장체험학습 안내'),
  lines(
    665,
    '학부모님, 안녕하십니까?',
    '아이들이 직접 보고 만지며 배울 수 있도록 다음과 같이 현장체험학습을',
    '실시합니다. 내용을 읽어 보시고 참가 여부를 회신해 주시기 바랍니다.',
  ),
  table(580, [
    ['일시', '다음 주 수요일 오전 9시 30분 ~ 오후 2시'],
    ['장소', '어린이 과학관'],
    ['대상', '해바라기반 유아 전체'],
    ['이동', '유치원 버스 (교사 2명 동승)'],
    ['준비물', '도시락, 물, 모자'],
    ['참가비', '없음'],
  ]),
  lines(
    325,
    '※ 참가하지 않는 유아는 유치원에서 평소와 같이 지냅니다.',
    '※ 멀미약이 필요하면 전날까지 투약 의뢰를 보내 주십시오.',
  ),
  textAt(225, 150, '예시 유치원장', 22),
];

const secondPage = [
  heading('하루 일정과 안전 약속'),
  table(675, [
    ['09:30', '유치원 출발'],
    ['10:10', '빛과 그림자 전시 체험'],
    ['11:40', '점심 식사'],
    ['12:30', '천체관 관람'],
    ['14:00', '유치원 도착'],
  ]),
  lines(
    450,
    '가정에서도 함께 이야기해 주세요.',
    '① 버스에서는 안전띠를 매요.',
    '② 짝과 손을 잡고 선생님을 따라가요.',
    '③ 길을 잃으면 그 자리에 멈춰서 기다려요.',
  ),
];

export const letter = {
  name: '과학관 현장체험학습 안내.pdf',
  bytes: pdfOf([firstPage, secondPage].map((parts) => ({ content: parts.join('') }))),
};
