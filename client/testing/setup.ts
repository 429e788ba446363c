import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';

import { resetPhone } from './fakePhone';
import { resetServer } from './fakeServer';

/* eslint-disable @typescript-eslint/no-require-imports -- Jest's factories must load their modules themselves. */
jest.mock('expo-sqlite', () => require('./fakePhone').sqlite);
jest.mock('expo-secure-store', () => require('./fakePhone').secureStore);
jest.mock('expo-brightness', () => require('./fakePhone').brightness);
jest.mock('expo-keep-awake', () => require('./fakePhone').keepAwake);
jest.mock('expo-notifications', () => require('./fakePhone').notifications);
jest.mock('expo-network', () => require('./fakePhone').network);
jest.mock('expo-location', () => require('./fakePhone').location);
jest.mock('expo-file-system', () => require('./fakePhone').fileSystem);
jest.mock('expo-print', () => require('./fakePhone').print);
jest.mock('expo-sharing', () => require('./fakePhone').sharing);
jest.mock('expo-clipboard', () => require('./fakePhone').clipboard);
jest.mock('expo-haptics', () => require('./fakePhone').haptics);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => undefined }));
jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('axios', () => require('./fakeServer').axios);
jest.mock('@/api/hub', () => require('./fakeServer').hub);

notifyManager.setNotifyFunction((notify) => act(notify));
configure({ asyncUtilTimeout: 30_000 });

// The app's modules are not imported above, so that a test can fill the phone's storage before they read it.
beforeAll(async () => (await import('@/startServices')).startServices());

afterEach(async () => {
  await cleanupAsync();
  const { setSession } = await import('@/store/session');
  const { setPreference } = await import('@/store/preferences');
  const { useConnection } = await import('@/store/connection');
  setSession(null);
  setPreference({ language: 'en', wantsNotifications: true });
  useConnection.setState(useConnection.getInitialState());
  // Lets the device's queued calls finish before their record is wiped.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  resetPhone();
  resetServer();
  jest.clearAllMocks();
});
