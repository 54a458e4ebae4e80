import { queuedMessages } from '@metabolic/core/coaching/thread';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goTo, renderApp, renderMember } from './support/renderApp';

async function write(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  await screen.findByText('Offline – will send');
}

test('offline, a member queues a message and turns sharing on, and cannot book', async () => {
  const store = await renderMember();
  await goTo('Tabs', { screen: 'Coach' });
  expect(await screen.findByRole('button', { name: 'Book an appointment' })).toBeDisabled();
  fireEvent.press(screen.getByRole('switch', { name: /Share my logs/ }));
  await screen.findByText('Sharing starts when you are back online.');
  await waitFor(() => expect(store.logbook.get('homeZone', 'me')?.name).toBe('Europe/London'));

  await goTo('Messages');
  await write('Write a message', ' Is rice all right? ');
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  expect(queuedMessages(store.logbook)).toMatchObject([{ text: 'Is rice all right?' }]);
});

test('offline, a coach reads a held thread, retries a refused reply and queues another', async () => {
  const threadId = 'member';
  const question = {
    id: 'a',
    tempId: 'a',
    threadId,
    number: 1,
    from: 'member',
    text: 'A question',
    sentAt: '2027-01-05T08:00:00Z',
    status: 'delivered',
  };
  const store = await renderApp({
    account: { role: 'coach' },
    records: [
      { kind: 'thread', body: { threadId, messages: [question] } },
      { kind: 'queuedMessage', body: { threadId, text: 'Refused', turn: 1, refusal: 'invalid_request' } },
    ],
  });
  await screen.findByText(/^Offline\. The inbox/);
  await goTo('Tabs', { screen: 'Slots' });
  expect(await screen.findByRole('button', { name: 'Add a slot' })).toBeDisabled();

  await goTo('MemberThread', { memberId: threadId });
  await screen.findByText('A question');
  expect(screen.getByText('Failed to send')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await write('Write a reply', 'An answer');
  await waitFor(() =>
    expect(queuedMessages(store.logbook).map(({ text, refusal }) => [text, refusal])).toEqual([
      ['Refused', undefined],
      ['An answer', undefined],
    ]),
  );
  expect(store.logbook.get('thread', threadId).seenId).toBe('a');
});
