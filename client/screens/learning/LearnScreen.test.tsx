import { calls } from '@recycling/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { serverUrl } from '@/api/serverUrl';
import { answer, refuse } from '@/testing/fakeServer';
import { launchAtHome, tap } from '@/testing/launch';
import { pageOf } from '@/testing/samples';

const slides = [{ text: 'Rinse the jar', imageUrl: '/pictures/jar.png' }];
const episode = { id: 'e1', title: 'Jars', durationMin: 2, slides, quizId: 'q1', quizPoints: 5, watched: false };
const question = { prompt: 'Where does a jar go?', options: ['Glass', 'Paper'] };
const attempt = { id: 'a1', userId: 'u1', quizId: 'q1', at: '2027-01-04T10:00:00.000Z', correctIndexes: [0] };

async function openEpisode() {
  answer(calls.listEpisodes, () => pageOf([episode]));
  await launchAtHome();
  await tap('Learn', 'tab');
  await tap(/^Jars/);
  await screen.findByText('Rinse the jar');
}

test('Learn offers a retry when it fails, and then says that it is empty', async () => {
  await launchAtHome();
  await tap('Learn', 'tab');
  await screen.findByText('Could not load this');
  expect(screen.queryByText('No episodes yet')).toBeNull();

  answer(calls.listEpisodes, () => pageOf([]));
  await tap('Try again');

  expect(await screen.findByText('No episodes yet')).toBeOnTheScreen();
});

test("a picture's path is asked of our server, and the slide outlives its failure", async () => {
  await openEpisode();
  const picture = screen.UNSAFE_getAllByType(Image).at(-1);
  expect(picture.props.source).toEqual({ uri: `${serverUrl}/pictures/jar.png` });

  fireEvent(picture, 'error');

  expect(screen.UNSAFE_queryAllByType(Image)).not.toContain(picture);
  expect(screen.getByText('Rinse the jar')).toBeOnTheScreen();
});

test('a quiz that is edited under the user starts again, and then gives its score', async () => {
  await openEpisode();
  await tap('Take quiz');
  await screen.findByText('Could not load this');
  answer(calls.readQuiz, () => ({
    id: 'q1',
    version: 'a',
    questions: [{ ...question, options: ['Glass', 'Paper', 'Metal'] }],
  }));
  await tap('Try again');
  await tap('Metal', 'radio');

  answer(calls.readQuiz, () => ({ id: 'q1', version: 'b', questions: [question] }));
  refuse(calls.attemptQuiz, 'quiz_changed');
  await tap('See score');
  await waitFor(() => expect(screen.queryByText('Metal')).toBeNull());
  expect(screen.getByRole('button', { name: 'See score' })).toBeDisabled();

  const score = jest.fn(() => ({ ...attempt, score: 1, total: 1, passed: true, pointsAwarded: 5 }));
  answer(calls.attemptQuiz, score);
  await tap('Glass', 'radio');
  await tap('See score');
  expect(await screen.findByText('+5 points')).toBeOnTheScreen();
  expect(score.mock.calls).toMatchObject([[{ data: { answers: [0], version: 'b' } }]]);
});

test('a pass whose reply was lost shows its points when the quiz is opened again', async () => {
  answer(calls.readQuiz, () => ({ id: 'q1', version: 'a', questions: [question] }));
  await openEpisode();
  await tap('Take quiz');
  await screen.findByText('Glass');
  await tap('Glass', 'radio');
  await tap('See score');
  await screen.findByText(/^No answer from the server/);
  await tap('Back');
  const score = jest.fn(() => ({ ...attempt, score: 1, total: 1, passed: true, pointsAwarded: 5 }));
  answer(calls.attemptQuiz, score);

  await tap('Take quiz');

  expect(await screen.findByText('+5 points')).toBeOnTheScreen();
  expect(score.mock.calls[0][0].headers['Idempotency-Replay']).toBe('only');
});

test('a quiz that has paid the household all that it can promises no points', async () => {
  answer(calls.listEpisodes, () => pageOf([{ ...episode, quizPoints: 0 }]));
  await launchAtHome();
  await tap('Learn', 'tab');
  await screen.findByText('Jars');
  expect(screen.queryByText(/^Quiz|5 points/)).toBeNull();
});

test('a row says whether its quiz still pays, and a double tap on Done opens no episode', async () => {
  answer(calls.readQuiz, () => ({ id: 'q1', version: 'a', questions: [question] }));
  answer(calls.attemptQuiz, () => ({ ...attempt, score: 1, total: 1, passed: true, pointsAwarded: 5 }));
  await openEpisode();
  expect(screen.getByText('Quiz: +5 points', { includeHiddenElements: true })).toBeTruthy();
  await tap('Take quiz');
  await tap('Glass', 'radio');
  answer(calls.listEpisodes, () => pageOf([{ ...episode, passed: true, quizPoints: 0 }]));
  await tap('See score');
  await tap('Done');

  fireEvent.press(screen.getByRole('button', { name: /^Jars/ }));

  expect(screen.queryByText('Rinse the jar')).toBeNull();
  expect(await screen.findByText('Quiz passed')).toBeOnTheScreen();
});
