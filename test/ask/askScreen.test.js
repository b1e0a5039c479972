import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { HttpError } from '../fakes/api';
import { renderApp } from '../support/renderApp';

const DISCLAIMER = 'This is general guidance, not financial, legal or tax advice.';
const COMMON_QUESTION = 'Which survey do I need?';

const buildAskLog = (overrides) => ({
  id: randomUUID(),
  stageIndex: 5,
  question: 'What is damp?',
  answer: `A canned answer.\n${DISCLAIMER}`,
  title: null,
  isAnswered: true,
  suggestedProfessionalKind: null,
  suggestedQuestions: [],
  createdAt: '2027-01-09T12:00:00.000Z',
  ...overrides,
});

async function renderAsk({ answer, history = [], handlers, remainingCount = 30 } = {}) {
  const app = await renderApp({
    path: '/ask',
    records: { journey: { current: { currentStage: 5 } } },
    handlers: {
      'GET /ask/overview': () => ({
        commonQuestions: [COMMON_QUESTION],
        remainingCount,
        dailyLimit: 30,
      }),
      'GET /ask/history': () => ({ items: history, nextCursor: null }),
      'POST /ask': ({ body }) => {
        remainingCount -= 1;
        return { ...buildAskLog({ ...body, ...answer }), remainingCount };
      },
      ...handlers,
    },
  });
  await screen.findByText(/questions left today/);
  return app;
}

const getInput = () => screen.getByLabelText('Your question');
const getSendButton = () => screen.getByRole('button', { name: 'Send question' });

function sendQuestion(text) {
  fireEvent.changeText(getInput(), text);
  fireEvent.press(getSendButton());
}

test('sends the question with the current stage, and shows the answer and the count', async () => {
  const { api } = await renderAsk();

  sendQuestion(' Is damp serious? ');

  expect(await screen.findByText(DISCLAIMER)).toBeOnTheScreen();
  expect(await screen.findByText('29 of 30 questions left today')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('');
  expect(api.requests.find(({ route }) => route === 'POST /ask').body).toEqual({
    stageIndex: 5,
    question: 'Is damp serious?',
  });
});

test('asks a common question without touching the draft', async () => {
  await renderAsk();
  fireEvent.changeText(getInput(), 'Half a thought');

  fireEvent.press(screen.getByText(COMMON_QUESTION));

  expect(await screen.findByText('A canned answer.')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('Half a thought');
});

test('offers the suggested kind of professional', async () => {
  await renderAsk({ answer: { suggestedProfessionalKind: 'surveyor' } });

  sendQuestion('Should we walk away?');

  expect(await screen.findByRole('button', { name: 'Find a surveyor' })).toBeOnTheScreen();
});

test('keeps the question after a failure, and answers it on retry', async () => {
  const { api } = await renderAsk();
  const answerQuestion = api.handlers['POST /ask'];
  api.handlers['POST /ask'] = () => {
    throw new HttpError(500, { code: 'internal_error', message: 'Something went wrong.' });
  };

  sendQuestion('Is damp serious?');
  expect(await screen.findByText("Couldn't answer now, try again.")).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('Is damp serious?');
  api.handlers['POST /ask'] = answerQuestion;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('A canned answer.')).toBeOnTheScreen();
});

test('blocks a question over 1,000 characters without cutting it', async () => {
  await renderAsk();

  fireEvent.changeText(getInput(), 'x'.repeat(1003));

  expect(screen.getByText(/3 characters too long/)).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('blocks asking once the daily limit is reached', async () => {
  await renderAsk({ remainingCount: 0 });

  fireEvent.changeText(getInput(), 'One more?');

  expect(screen.getByText('That’s all your questions for today')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('shows the Offline notice and keeps the draft across a restart', async () => {
  const { setIsOnline, restart } = await renderAsk();
  fireEvent.changeText(getInput(), 'Is damp serious?');

  await setIsOnline(false);
  await restart();

  expect(await screen.findByText(/Ask needs a connection/)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('Is damp serious?');
  expect(getSendButton()).toBeDisabled();
});

test('reopens an earlier answer without using a question', async () => {
  const { api } = await renderAsk({ history: [buildAskLog()] });

  fireEvent.press(await screen.findByText('What is damp?'));

  expect(screen.getByText('A canned answer.')).toBeOnTheScreen();
  expect(api.requests.map(({ route }) => route)).not.toContain('POST /ask');
});

test('loads the next page of earlier questions', async () => {
  const newerLog = buildAskLog();
  const listHistory = ({ params }) =>
    params.cursor === newerLog.id
      ? { items: [buildAskLog({ question: 'What is a chain?' })], nextCursor: null }
      : { items: [newerLog], nextCursor: newerLog.id };
  await renderAsk({ handlers: { 'GET /ask/history': listHistory } });

  fireEvent.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('What is a chain?')).toBeOnTheScreen();
});
