import { api, XLSX_TYPE } from '@school-family/contract';
import ExcelJS from 'exceljs';
import { expect, it } from 'vitest';
import { useWorld } from '../support/world.ts';
import { AGREE, answer, classWithSlip, consent, days, note, REFUSE } from './support.ts';

const world = useWorld();

it('has a row for each child, says who answered and when, and keeps every answer as text', async () => {
  const scene = await classWithSlip(world, { questions: [consent, days, note] });
  const { teacher, mother, father, other, id } = scene;
  await world.enrol(scene.classId, other, '최지우');
  await world.advanceToSeoulTime('00:30');
  await answer(mother, id, scene.minjun, AGREE);
  await answer(father, id, scene.minjun, REFUSE);
  await answer(other, id, scene.seoyeon, AGREE, [2, 0], '=1+1');
  await answer(teacher, id, scene.unjoined, REFUSE, [], '01000001234');

  const response = await teacher.fetch(api.exportAnswers, { params: { id }, query: { lang: 'ko' } });
  expect(response.headers.get('content-type')).toBe(XLSX_TYPE);
  const workbook = await new ExcelJS.Workbook().xlsx.load(await response.arrayBuffer());
  const rows = (workbook.worksheets[0]!.getSheetValues() as unknown[][]).slice(1).map((row) => row.slice(1));
  const when = expect.stringMatching(/^\d{4}-\d\d-\d\d 00:30/);
  expect(rows).toEqual([
    ['이름', '회신 여부', consent.prompt, days.prompt, note.prompt, '회신한 사람', '회신 일시'],
    [
      '김민준',
      '보호자 의견 다름',
      'Parent 1: 동의\n민준 아빠: 동의하지 않음',
      '',
      '',
      'Parent 1\n민준 아빠',
      when,
    ],
    ['박하준', '회신 완료', '동의하지 않음', '', '01000001234', 'Teacher (대신 입력)', when],
    ['이서연', '회신 완료', '동의', '월, 수', '=1+1', 'Parent 2', when],
    ['최지우', '미회신', '', '', '', '', ''],
  ]);
});
