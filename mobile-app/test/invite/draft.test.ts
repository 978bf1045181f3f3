import { changesOf } from '@/features/invite/draft/changes';
import {
  addList,
  addRows,
  changeNumber,
  changeRow,
  emptyDraft,
  mergeRows,
  newRow,
  takeSetAside,
  type Draft,
} from '@/features/invite/draft/draft';
import { review, tally } from '@/features/invite/draft/review';
import { listOf, phone } from './lists';

const sent = (draft: Draft) => changesOf(review(draft.rows)).rows;
const draftOf = (...list: Parameters<typeof listOf>) => addList(emptyDraft(), listOf(...list));

test('a mended number goes to the child whose line it stood on', () => {
  const problem = {
    line: 2,
    input: '010-200-0003',
    reason: 'number_too_short',
    childName: '이서연',
    row: 1,
  } as const;
  const draft = draftOf(
    [
      ['김민준', 1],
      ['이서연', 2],
    ],
    { problems: [problem] },
  );
  const [first] = draft.rows;
  expect(first).toMatchObject({ childName: '이서연', open: true });

  const mended = changeRow(draft, first!.key, (row) =>
    changeNumber(row, row.numbers[1]!.key, { text: '010-2000-0003', problem: undefined }),
  );
  expect(sent(mended)[0]).toEqual({ childName: '이서연', phones: [phone(2), phone(3)] });
});

test('a number that the server refused is not sent, though its digits would pass', () => {
  const draft = draftOf([], { problems: [{ line: 1, input: 'O10-2000-0001', reason: 'unreadable_number' }] });
  expect(sent(draft)).toEqual([]);
  expect(tally(review(draft.rows))).toMatchObject({ toMend: 1, toInvite: 0 });
});

test('namesakes are two children until they are merged', () => {
  const draft = draftOf([
    ['김민준', 1],
    ['김 민준', 2, 1],
  ]);
  const [first, second] = review(draft.rows);
  expect([first!.namesake?.key, second!.namesake?.key]).toEqual([second!.key, first!.key]);
  expect(sent(draft)).toHaveLength(2);
  expect(sent(mergeRows(draft, second!.key, first!.key))).toEqual([
    { childName: '김민준', phones: [phone(1), phone(2)] },
  ]);
});

test('one number beside two names is siblings, and beside one name twice a duplicate', () => {
  const rows = review(
    draftOf([
      ['김민준', 1],
      ['김민서', 1],
      ['김민준', 1],
    ]).rows,
  );
  expect(rows.map(({ numbers: [number] }) => [number!.siblings, number!.duplicate])).toEqual([
    [['김민서'], false],
    [['김민준'], false],
    [['김민서'], true],
  ]);
  expect(tally(rows).toInvite).toBe(2);
});

test('a number with no name never bypasses the same number with one', () => {
  expect(
    sent(
      draftOf([
        [null, 1],
        ['김민준', 1],
      ]),
    ),
  ).toEqual([{ childName: '김민준', phones: [phone(1)] }]);
});

test('an invited number is not counted, but goes along to tie a new guardian to its child', () => {
  const draft = draftOf([['김민준', 1, 2]]);
  const numbers = [{ phone: phone(1), status: 'already_invited' as const }];
  const compared = { childName: '김민준', kind: 'changed' as const, numbers, child: null, candidates: [] };
  const rows = review(draft.rows, { rows: { [draft.rows[0]!.key]: compared }, missing: [] });
  expect(tally(rows).toInvite).toBe(1);
  expect(changesOf(rows).rows[0]!.phones).toEqual([phone(1), phone(2)]);
});

test('a row whose name cannot be kept is held back, not sent without it', () => {
  const draft = addRows(emptyDraft(), [newRow('가'.repeat(31), [phone(1)])]);
  expect(review(draft.rows)[0]!.nameProblem).toBe('too_long:30');
  expect(sent(draft)).toEqual([]);
});

test('the same list twice adds nothing', () => {
  const list = listOf([['김민준', 1]], { leftOut: [{ line: 9, phone: phone(9), reason: 'staff' }] });
  const twice = addList(addList(emptyDraft(), list), list);
  expect([twice.rows.length, twice.setAside.length]).toEqual([1, 1]);
});

test('numbers that were left out go to their own child when taken', () => {
  let draft = draftOf([['김민준', 1]], {
    leftOut: [
      { line: 1, phone: phone(2), reason: 'other_column', childName: '김민준', row: 0 },
      { line: 2, phone: phone(3), reason: 'hidden_row', childName: '이서연' },
      { line: 2, phone: phone(4), reason: 'hidden_row', childName: '이서연' },
    ],
  });
  while (draft.setAside[0]) draft = takeSetAside(draft, draft.setAside[0]);
  expect(sent(draft)).toEqual([
    { childName: '이서연', phones: [phone(3), phone(4)] },
    { childName: '김민준', phones: [phone(1), phone(2)] },
  ]);
});

test('nobody is removed, and no revoked number invited, without a tick on a change that is still shown', () => {
  const [row] = draftOf([['김민준', 2]]).rows;
  const old = [{ phone: phone(1), joined: true }];
  const child = { id: 'minjun', name: '김민준', onRoster: true, numbers: old, renames: false, dropped: old };
  const numbers = [{ phone: phone(2), status: 'revoked' as const }];
  const comparison = {
    rows: { [row!.key]: { childName: '김민준', kind: 'changed' as const, numbers, child, candidates: [] } },
    missing: [{ ...child, id: 'seoyeon' }],
  };
  expect(changesOf(review([row!], comparison), comparison)).toMatchObject({
    rows: [],
    dropped: [],
    removedChildIds: [],
  });
  const ticked = review([{ ...row!, drop: [phone(1), phone(9)] }], comparison);
  expect(changesOf(ticked, comparison, ['seoyeon', 'no longer missing'])).toMatchObject({
    dropped: [{ childId: 'minjun', phone: phone(1) }],
    removedChildIds: ['seoyeon'],
  });
});
