import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listQuestions } from '../../src/lib/quiz';
import quizText from '../../src/locales/en/quiz.json';
import { listRequests, pressLabel, pressText, renderListings } from '../listings/fixtures';

const ANSWERS = [
  'In the garden',
  'My own space',
  'Small bills',
  'Character',
  'A driveway',
  'Green space',
  'The back door',
  'Parking',
  '“Family-sized”',
];
const TAKEN_QUIZ = { preferences: { current: { quizPriorities: ['space', 'garden', 'quiet'] } } };

async function answerQuestions(answers) {
  for (const answer of answers) {
    await pressText(answer);
    fireEvent.press(screen.getByText('Next'));
  }
}

test('has text for every option of the fixed questions', () => {
  const fixedQuestions = listQuestions({}).slice(0, -1);

  const optionIds = fixedQuestions.map(({ id }) => Object.keys(quizText.questions[id].options));

  expect(optionIds).toEqual(fixedQuestions.map(({ priorityIds }) => priorityIds));
});

test('saves the top three priorities after ten answers', async () => {
  const { api } = await renderListings({ path: '/quiz' });

  await answerQuestions(ANSWERS);
  await pressText('Parking');
  await pressText('See my priorities');

  await waitFor(() =>
    expect(api.records.preferences?.current.quizPriorities).toEqual([
      'parking',
      'garden',
      'low_bills',
    ]),
  );
});

test('needs an answer before the next question', async () => {
  await renderListings({ path: '/quiz' });

  expect(await screen.findByLabelText('Next')).toBeDisabled();
});

test('keeps an answer after going back', async () => {
  await renderListings({ path: '/quiz' });
  await answerQuestions(ANSWERS.slice(0, 1));

  await pressText('Back');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/In the garden/);
});

test('asks before discarding answers', async () => {
  await renderListings({ path: '/quiz' });
  await pressText(ANSWERS[0]);

  await pressLabel('Close the quiz');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('sorts Browse by the stored priorities', async () => {
  const { api } = await renderListings({ path: '/quiz', records: TAKEN_QUIZ });

  await pressText('Show my best matches');

  await screen.findByTestId('listing');
  expect(listRequests(api, 'GET /properties')[0].params).toMatchObject({
    sort: 'best_match',
    priorities: 'space,garden,quiet',
  });
});
