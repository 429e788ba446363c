import { calls, groupVoucherCode } from '@recycling/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { setPreference } from '@/store/preferences';
import { everythingCached, phone } from '@/testing/fakePhone';
import { answer, refuse, server } from '@/testing/fakeServer';
import { launchAtHome, tap } from '@/testing/launch';
import { account, pageOf } from '@/testing/samples';

const terms = { title: 'A bun', partner: 'Test bakery', cost: 20 };
const bun = { ...terms, id: 'bun', partnerId: 'p1', stock: 3, validDays: 30, active: true };
const voucher = {
  ...terms,
  id: 'v1',
  rewardId: 'bun',
  householdId: 'h1',
  redeemedBy: 'u1',
  code: 'K7MP2XQ9WD',
  status: 'issued',
  issuedAt: new Date().toISOString(),
  expiresAt: new Date(Date.now() + 86_400_000).toISOString(),
  usedAt: null,
};

test('Rewards and My vouchers offer a retry when they fail, and then say that they are empty', async () => {
  await launchAtHome();
  await tap('Rewards', 'tab');
  await screen.findByText('Could not load this');
  answer(calls.listRewards, () => pageOf([]));
  await tap('Try again');
  await screen.findByText('No rewards right now');

  await tap('My vouchers');
  await screen.findByText('Could not load this');
  answer(calls.listVouchers, () => pageOf([]));
  await tap('Try again');
  expect(await screen.findByText('No vouchers yet')).toBeOnTheScreen();
});

test('a button that cannot redeem says why, in both languages', async () => {
  answer(calls.listRewards, () =>
    pageOf([bun, { ...bun, id: 'a', cost: 22 }, { ...bun, id: 'b', cost: 99, stock: 0 }]),
  );
  await launchAtHome();
  await tap('Rewards', 'tab');
  expect(await screen.findByRole('button', { name: 'Redeem' })).toBeEnabled();

  act(() => phone.changeNetwork({ isConnected: false }));

  for (const name of ['Connect to redeem', '1 more point', 'Out of stock']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  act(() => setPreference({ language: 'sr' }));
  expect(await screen.findByRole('button', { name: 'Još 1 bod' })).toBeDisabled();
});

test('a household whose points outrun its bags is told how many are missing', async () => {
  answer(calls.listRewards, () => pageOf([bun]));
  await launchAtHome();
  answer(calls.readAccount, () => ({
    ...account,
    household: { ...account.household, points: 25, spendable: 0, overspent: 15 },
  }));
  act(() => void server.hub.pointsChanged({ points: 25 }));
  await tap('Rewards', 'tab');

  expect(await screen.findByRole('button', { name: '2 more bags' })).toBeDisabled();
  expect(screen.getByText('0 points to spend')).toBeOnTheScreen();
  await tap(/^25 points wait for bags/);
  expect(await screen.findByLabelText('Where does this go?')).toBeOnTheScreen();
});

test('a card names everything in its way at once, and a limit that has run out is none', async () => {
  const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
  answer(calls.listRewards, () =>
    pageOf([
      { ...bun, cost: 30, perHousehold: 1, availableAt: inHours(5) },
      { ...bun, id: 'tea', title: 'Tea', perHousehold: 1, availableAt: inHours(-1) },
    ]),
  );
  await launchAtHome();
  answer(calls.readAccount, () => ({
    ...account,
    household: { ...account.household, points: 25, spendable: 20, paused: true },
  }));
  act(() => void server.hub.householdChanged({}));
  await tap('Rewards', 'tab');

  expect(await screen.findByRole('button', { name: '5 more points, with at least 1 bag' })).toBeDisabled();
  expect(screen.getByLabelText('A bun')).toHaveTextContent(/Paused by the cityAvailable again/);
  expect(screen.getByLabelText('Tea')).not.toHaveTextContent(/Available/);
  expect(screen.getByRole('button', { name: 'Paused by the city' })).toBeDisabled();
});

test('a page that fails leaves a retry at the foot of the list, and is asked for again only by it', async () => {
  const readPage = jest.fn(({ params }) => {
    if (params.cursor) throw new Error('The connection was lost.');
    return { items: [bun], nextCursor: '1_a' };
  });
  answer(calls.listRewards, readPage);
  await launchAtHome();
  await tap('Rewards', 'tab');
  fireEvent(await screen.findByText('A bun'), 'endReached');
  await screen.findByText('Could not load the rest of this list.');
  const requests = readPage.mock.calls.length;
  await act(async () => fireEvent(screen.getByText('A bun'), 'endReached'));
  expect(readPage).toHaveBeenCalledTimes(requests);

  answer(calls.listRewards, ({ params }) => pageOf([{ ...bun, id: params.cursor, title: 'Tea' }]));
  await tap('Try again');

  expect(await screen.findByText('Tea')).toBeOnTheScreen();
  expect(screen.getByText('A bun')).toBeOnTheScreen();
  expect(screen.queryByText('Could not load the rest of this list.')).toBeNull();
});

test('an open voucher is followed to the later page where it went on being used', async () => {
  const ended = { ...voucher, status: 'used', usedAt: voucher.issuedAt };
  answer(calls.listVouchers, ({ params }) => pageOf(params.status === 'issued' ? [voucher] : []));
  await launchAtHome();
  await tap('Rewards', 'tab');
  await tap(/^My vouchers/);
  await tap(/^A bun/);

  answer(calls.listVouchers, ({ params }) => {
    if (params.status === 'issued') return pageOf([]);
    return params.cursor ? pageOf([ended]) : { items: [{ ...ended, id: 'v2' }], nextCursor: '1_a' };
  });
  act(() => void server.hub.householdChanged({}));

  expect(await screen.findByText('Test bakery has taken this voucher.')).toBeOnTheScreen();
});

test('a new voucher is kept though the list cannot be read, and turns used when the partner takes it', async () => {
  answer(calls.listRewards, () => pageOf([bun]));
  const redeem = jest.fn(() => voucher);
  answer(calls.redeemReward, redeem);
  refuse(calls.listVouchers, 'internal');
  await launchAtHome();
  await tap('Rewards', 'tab');
  await tap('Redeem');
  await tap('Yes, redeem');
  await screen.findByText(groupVoucherCode(voucher.code));
  expect(redeem.mock.calls).toMatchObject([[{ params: { cost: bun.cost } }]]);
  expect(everythingCached()).toContain(voucher.code);

  answer(calls.listVouchers, () => pageOf([{ ...voucher, status: 'used', usedAt: voucher.issuedAt }]));
  act(() => void server.hub.householdChanged({}));

  await screen.findByText('Test bakery has taken this voucher.');
  await tap('Back');
  await tap('My vouchers');
  expect(await screen.findByRole('button', { name: /^A bun/ })).toHaveTextContent(/Used$/);
});
