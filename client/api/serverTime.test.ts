import { calls } from '@recycling/contract';

import { serverNow } from '@/store/serverClock';

import { send } from './http';

let mockHeaders;
jest.mock('axios', () => ({
  create: () => ({
    request: async () => ({ status: 200, data: { items: [], nextCursor: null }, headers: mockHeaders }),
  }),
}));

const hoursAhead = () => Math.round((serverNow() - Date.now()) / 3_600_000);
const dateIn = (hours) => new Date(Date.now() + hours * 3_600_000).toUTCString();

test("the server's time comes only from replies that cannot have been cached", async () => {
  mockHeaders = { 'cache-control': 'no-store', date: dateIn(2) };
  await send(calls.listEpisodes, {});
  expect(hoursAhead()).toBe(2);

  mockHeaders = { 'cache-control': 'private, no-cache', date: dateIn(-30) };
  await send(calls.listBins, {});
  expect(hoursAhead()).toBe(2);
});
