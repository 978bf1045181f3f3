import { api } from '@school-family/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Button, confirm, ErrorCard, QueryState, Screen, Sheet, Text } from '@/components';
import { FormField } from '@/components/FormField';
import { call } from '@/lib/api';
import { showFieldErrors, useSchemaForm } from '@/lib/forms';
import { useIdempotencyKey } from '@/lib/idempotency';
import { classListKey, queryClient } from '@/lib/queries';
import { createStore, useStore } from '@/lib/store';
import { renderScreen } from './support/render';
import { fakeServer, noReply, refusal } from './support/server';

function ClassForm() {
  const form = useSchemaForm(api.createClass.body, { name: '' });
  const key = useIdempotencyKey();
  const create = useMutation({
    mutationFn: (body: { name: string }) => call(api.createClass, { body, idempotencyKey: key.current() }),
    onError: (error) => showFieldErrors(form, error),
  });
  const submit = form.handleSubmit((values) => create.mutate(values));
  return (
    <Screen title="New class">
      <FormField control={form.control} name="name" label="Name" />
      <ErrorCard error={create.error} onRetry={submit} />
      <Button accessibilityLabel="Create" onPress={submit} />
    </Screen>
  );
}

function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Create' }));
}

test("a form words the contract's problems, and the server's, beside the field", async () => {
  fakeServer.on(api.createClass, () => {
    throw refusal('invalid_input', { fields: { name: 'too_long:12' } });
  });
  await renderScreen(<ClassForm />);

  submitName('가'.repeat(41));
  await screen.findByText('Use 40 characters or fewer.');
  expect(fakeServer.calls(api.createClass)).toHaveLength(0);

  submitName('Sunflower 5');
  await screen.findByText('Use 12 characters or fewer.');
});

test.each([
  ['a timeout', () => noReply('ETIMEDOUT'), /took too long/],
  ['a 5xx', () => refusal('internal'), /went wrong on the server/],
])('%s shows the retry banner, keeps the text and retries with the same key', async (_, failure, message) => {
  fakeServer.on(api.createClass, () => {
    throw failure();
  });
  await renderScreen(<ClassForm />);
  submitName('Sunflower 5');
  await screen.findByText(message);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunflower 5');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));
  await screen.findByText(message);
  const keys = fakeServer.calls(api.createClass).map((request) => request.headers['Idempotency-Key']);
  expect(keys).toEqual([expect.stringMatching(/^[0-9a-f]{32}$/), keys[0]]);
});

test('a 403 offers no retry, and makes the roles stale', async () => {
  fakeServer.on(api.createClass, () => {
    throw refusal('forbidden');
  });
  await renderScreen(<ClassForm />);
  queryClient.setQueryData(classListKey, []);
  submitName('Sunflower 5');

  await screen.findByText(/role in this class/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect(queryClient.getQueryState(classListKey)?.isInvalidated).toBe(true);
});

test('what was shown goes when a refetch says that it is gone', async () => {
  function ClassName() {
    const query = useQuery({ queryKey: ['one'], queryFn: () => call(api.getClass, { params: { id: 'c' } }) });
    return <QueryState query={query}>{(found) => <Text>{found.name}</Text>}</QueryState>;
  }
  fakeServer.on(api.getClass, () => ({ name: 'Sunflower 5' }));
  await renderScreen(<ClassName />);
  await screen.findByText('Sunflower 5');

  fakeServer.on(api.getClass, () => {
    throw refusal('not_found');
  });
  await act(() => queryClient.invalidateQueries());
  await screen.findByText('This is no longer here');
  expect(queryClient.getQueryData(['one'])).toBeUndefined();
});

test('a reply that comes before the body of its screen is drawn still shows', async () => {
  const bodyDrawn = createStore(false);
  const Body = ({ children }: PropsWithChildren) => useStore(bodyDrawn) && children;
  function ClassName() {
    const query = useQuery({ queryKey: ['one'], queryFn: () => call(api.getClass, { params: { id: 'c' } }) });
    return (
      <Screen title="Class" onRefresh={query.refetch}>
        <Body>
          <QueryState query={query}>{(found) => <Text>{found.name}</Text>}</QueryState>
        </Body>
      </Screen>
    );
  }
  fakeServer.on(api.getClass, () => ({ name: 'Sunflower 5' }));
  await renderScreen(<ClassName />);
  await waitFor(() => expect(queryClient.getQueryData(['one'])).toBeDefined());

  act(() => bodyDrawn.set(true));
  await screen.findByText('Sunflower 5');
});

test('a confirmation over a sheet is asked once', async () => {
  await renderScreen(
    <Sheet visible title="Guardian" onClose={() => {}}>
      <Text>Details</Text>
    </Sheet>,
  );
  let answer: Promise<boolean> | undefined;
  act(() => void (answer = confirm({ title: 'Remove?', confirmLabel: 'Remove', destructive: true })));
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  expect(await answer).toBe(true);
});
