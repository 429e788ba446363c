import { calls } from '@recycling/contract';
import { fireEvent, screen } from '@testing-library/react-native';

import { setSession } from '@/store/session';
import { answer, refuse } from '@/testing/fakeServer';
import { launch, serveHousehold, tap } from '@/testing/launch';
import { account } from '@/testing/samples';

test.each([
  ['ABCD2345', 1],
  [account.household.joinCode, 0],
])('joining %s after an earlier try made a household warns %d times', async (code, warnings) => {
  answer(calls.readAccount, () => ({ ...account, household: null }));
  setSession({ token: 'secret-token', userId: account.user.id });
  launch();
  fireEvent.changeText(await screen.findByLabelText('Household code'), code);
  serveHousehold([]);
  refuse(calls.joinHousehold, 'already_in_household');

  await tap('Join household');

  await screen.findByText('On par');
  expect(screen.queryAllByText(/^You are already in Kovač home/)).toHaveLength(warnings);
});
