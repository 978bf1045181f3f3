import { api, type ChildAnswer, type Question } from '@school-family/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { ClassListScreen } from '@/features/home/ClassListScreen';
import { SlipSection } from '@/features/slips/SlipSection';
import { postNumber, serveClass, uuid } from './posts/fixtures';
import { renderScreen } from './support/render';
import { fakeServer, refusal } from './support/server';

const questions: Question[] = [
  { prompt: 'Do you agree?', type: 'one', options: ['Yes', 'No'], required: true },
  { prompt: 'Who picks up?', type: 'text', options: [], required: false },
];
const child: ChildAnswer = {
  childId: uuid(200),
  name: 'Minjun',
  values: null,
  disputed: false,
  joined: true,
  given: [],
};

it('sends the version that was on screen, and keeps what was typed when that is refused', async () => {
  const post = postNumber(1, {
    version: 3,
    slip: { questions, dueAt: null, closed: false, state: 'unanswered' },
  });
  fakeServer.on(api.listAnswers, () => ({ questions, children: [child] }));
  fakeServer.on(api.answerSlip, () => Promise.reject(refusal('slip_changed')));
  await renderScreen(<SlipSection post={post} />);
  fireEvent.press(await screen.findByRole('radio', { name: 'No' }));
  fireEvent.changeText(screen.getByDisplayValue(''), 'Grandma');
  fireEvent.press(screen.getByRole('button', { name: 'Send answer' }));

  await screen.findByText(/^The notice has just changed/);
  expect(fakeServer.calls(api.answerSlip).map(({ body }) => body)).toEqual([
    { values: [[1], 'Grandma'], version: 3 },
  ]);
  expect(screen.getByDisplayValue('Grandma')).toBeTruthy();
});

it('never says that nothing is needed when the first screen could not be loaded', async () => {
  serveClass({ role: 'parent' });
  fakeServer.on(api.getToday, () => Promise.reject(refusal('rate_limited')));
  await renderScreen(<ClassListScreen />);
  await screen.findByText(/^Too many/);
  expect(screen.getByText('Sunflower 5')).toBeTruthy();
  expect(screen.queryByText('Nothing needs you right now')).toBeNull();
});
