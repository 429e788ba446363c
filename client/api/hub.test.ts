import { waitFor } from '@testing-library/react-native';
import { URL as ReactNativeUrl } from 'react-native/Libraries/Blob/URL';

const { openHub } = jest.requireActual('./hub');

jest.mock('./serverUrl', () => ({ serverUrl: 'https://city.example' }));

const sockets = [];

class FakeSocket {
  static OPEN = 1;
  readyState = 1;
  constructor(url, _protocols, { headers }) {
    Object.assign(this, { url, headers });
    sockets.push(this);
  }
  send() {}
  close() {}
  receive(message) {
    this.onmessage({ data: `${JSON.stringify(message)}\x1e` });
  }
}

// The SignalR client tells React Native from Node by these.
const { URL, WebSocket } = globalThis;
const { release } = process;
beforeAll(() => {
  Object.assign(globalThis, { URL: ReactNativeUrl, WebSocket: FakeSocket });
  Object.defineProperty(process, 'release', { value: undefined, configurable: true });
  jest.useFakeTimers();
});
afterAll(() => {
  Object.assign(globalThis, { URL, WebSocket });
  Object.defineProperty(process, 'release', { value: release });
});

test("with React Native's URL class, it retries the first start without end, then hears checked events", async () => {
  const pointsChanged = jest.fn();
  const onLiveChange = jest.fn();
  const hub = openHub('secret-token', { pointsChanged }, onLiveChange);

  for (let failures = 0; failures < 12; failures += 1) {
    await jest.advanceTimersByTimeAsync(20_000);
    expect(sockets).toHaveLength(failures + 1);
    sockets.at(-1).onclose({});
  }
  await jest.advanceTimersByTimeAsync(5000);
  expect(sockets).toHaveLength(12);
  hub.reconnectNow();
  await jest.advanceTimersByTimeAsync(0);

  const socket = sockets[12];
  expect(socket).toMatchObject({ url: 'wss://city.example/hub', headers: { Authorization: 'Bearer secret-token' } });
  socket.onopen();
  await jest.advanceTimersByTimeAsync(0);
  socket.receive({});
  await waitFor(() => expect(onLiveChange).toHaveBeenCalledWith(true));
  socket.receive({ type: 1, target: 'pointsChanged', arguments: [{ points: 'many' }] });
  socket.receive({ type: 1, target: 'pointsChanged', arguments: [{ points: 30 }] });
  expect(pointsChanged.mock.calls).toEqual([[{ points: 30 }]]);

  hub.close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(13);
  jest.useRealTimers();
});
