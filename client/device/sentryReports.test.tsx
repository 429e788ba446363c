import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';

import * as Sentry from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { ErrorBoundary } from '@/components/ErrorBoundary';

import { reportCrash, startCrashReports } from './sentryReports';

jest.mock('@/device/crashReports', () => jest.requireActual('./sentryReports'));
jest.mock('expo-constants', () => ({ expoConfig: { slug: 'recycling-rewards', version: '1.2.3', extra: {} } }));

let envelopes = [];
let isReachable = true;
const sentry = createServer(async (incoming, reply) => {
  if (!isReachable) return incoming.destroy();
  envelopes.push(await text(incoming));
  reply.end('{}');
});

// Jest's React Native has no network of its own.
globalThis.fetch = async (url, { method, body }) => {
  const [reply] = await once(request(url, { method, agent: false }).end(body), 'response');
  reply.resume();
  return { status: reply.statusCode, headers: new Map() };
};

beforeAll(() => once(sentry.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => sentry.close());

function start() {
  Constants.expoConfig.extra.sentryDsn = `http://key@127.0.0.1:${sentry.address().port}/1`;
  startCrashReports();
}

async function sentEvents() {
  await Sentry.flush();
  const events = envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));
  envelopes = [];
  return events;
}

test('a screen that throws and an uncaught error are both reported', async () => {
  const uncaught = jest.spyOn(ErrorUtils, 'setGlobalHandler');
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
  start();
  function Broken() {
    throw new TypeError('A broken screen');
  }

  render(
    <ErrorBoundary>
      <Broken />
    </ErrorBoundary>,
  );
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  const [event] = await sentEvents();
  expect(event.release).toBe('recycling-rewards@1.2.3');
  expect(event.exception.values).toMatchObject([{ type: 'TypeError', value: 'A broken screen' }]);
  expect(event.exception.values[0].stacktrace.frames.at(-1).function).toBe('Broken');

  await uncaught.mock.lastCall[0](new Error('Out of nowhere'), true);
  expect(await sentEvents()).toMatchObject([{ level: 'fatal' }]);
});

test('no token, code, address or position is sent', async () => {
  start();
  const secrets = [
    'ana@example.org',
    'marko%40example.org',
    'https://city.example/hub?access_token=short',
    'kXbTqWnRzYpLmVcDsFgHjA_eUiOo-kXbTqWnRzYpLmVc',
    '48213907561204983376502198437765',
    '008266',
    'KMPXQRST',
    '44.98083',
  ];
  const all = secrets.join(' ');
  Sentry.setUser({ email: secrets[0] });
  Sentry.addBreadcrumb({ message: all });
  Sentry.setContext('call', { all });
  reportCrash(new Error(`Failed for ${all}`));
  reportCrash({ all });

  const events = await sentEvents();
  expect(events).toHaveLength(2);
  expect(events[0].exception.values[0].value).toMatch(/^Failed for [* .]+$/);
  const words = JSON.stringify(events, (key, value) => (/_id$|timestamp/.test(key) ? undefined : value));
  expect(secrets.filter((secret) => words.includes(secret))).toEqual([]);
  expect(events[0].sdk.settings.infer_ip).toBe('never');
});

test('an event that cannot be delivered is dropped, silently and for good', async () => {
  const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level));
  start();
  isReachable = false;
  reportCrash(new Error('Lost'));
  expect(await sentEvents()).toEqual([]);

  isReachable = true;
  start();
  reportCrash(new Error('Heard'));
  expect(await sentEvents()).toMatchObject([{ exception: { values: [{ value: 'Heard' }] } }]);
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});
