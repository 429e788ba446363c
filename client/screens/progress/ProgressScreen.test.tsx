import { calls } from '@recycling/contract';
import { screen } from '@testing-library/react-native';

import { answer } from '@/testing/fakeServer';
import { launchAtHome, tap } from '@/testing/launch';
import { pageOf } from '@/testing/samples';

const at = '2027-01-04T10:00:00.000Z';
const badge = (id, earnedAt) => ({ id, name: id, rule: 'disposals>=1', icon: 'sprout', earnedAt });
const entry = (id, reason, delta) => ({ id, householdId: 'h1', delta, reason, refId: id, at });

async function openProgress() {
  await launchAtHome();
  await tap(/^On par/);
}

test('Progress draws stored weeks across a new year with none as this week, and which badges are unlocked', async () => {
  await openProgress();
  await screen.findByText('Could not load this');
  answer(calls.readAchievements, () => ({
    weeks: ['2021-W02', '2021-W01', '2020-W53'].map((week, disposals) => ({ week, disposals })),
    badges: [badge('first-disposal', at), badge('ten-disposals', null), badge('Night owl', null)],
  }));
  await tap('Try again');

  expect((await screen.findAllByRole('img')).map(({ props }) => props['aria-label'])).toEqual([
    'Week of 28 Dec: 2 disposals',
    'Week of 4 Jan: 1 disposal',
    'Week of 11 Jan: 0 disposals',
  ]);
  expect(screen.getAllByText(/^(Unl|L)ocked$/).map(({ children }) => children[0])).toEqual([
    'Unlocked',
    'Locked',
    'Locked',
  ]);
});

test('each row of the points history says what it was for, even one of a reason that the app does not know', async () => {
  await openProgress();
  await tap(/^Points history/);
  await screen.findByText('Could not load this');
  const bag = { category: 'glass', binName: 'Centar' };
  const earned = [
    { ...entry('a', 'disposal', 10), ...bag },
    { ...entry('b', 'correction', -10), ...bag },
    { ...entry('c', 'quiz', 5), episode: 'Jars' },
    entry('d', 'birthday', 1500),
  ];
  const spent = [{ ...entry('e', 'redeem', -20), reward: 'A bun' }];
  answer(calls.listPoints, ({ params }) => pageOf(params.side === 'spent' ? spent : earned));
  await tap('Try again');
  for (const text of ['Glass', /^Centar/, /taken back.*Glass · Centar/s, /^Jars/, 'Other change', '+1,500']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }

  await tap('Spent', 'radio');

  expect(await screen.findByText('A bun')).toBeOnTheScreen();
  expect(screen.queryByText('+5')).toBeNull();
});

test('Progress does not say that the whole balance can be spent, and an empty history says how to earn', async () => {
  answer(calls.listPoints, () => pageOf([]));
  await openProgress();
  expect(await screen.findByRole('button', { name: /^Points history/ })).toHaveTextContent(/21 points(?! to spend)/);
  await tap(/^Points history/);
  expect(await screen.findByText('No points earned yet')).toBeOnTheScreen();
});
