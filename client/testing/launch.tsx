import { calls, type DisposalCode } from '@recycling/contract';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Platform, StyleSheet } from 'react-native';

import { App } from '@/App';
import { setSession } from '@/store/session';

import { answer } from './fakeServer';
import { account } from './samples';

export const launch = (): unknown => render(<App />);

/** Has the server answer for a household that has these codes. Changing the array changes later answers. */
export function serveHousehold(codes: DisposalCode[]): void {
  answer(calls.readAccount, () => account);
  answer(calls.readBand, () => ({ band: 'on_par' as const }));
  answer(calls.listCodes, ({ params }) => ({
    items: codes.filter(({ status }) => status === (params?.status ?? status)),
    nextCursor: null,
  }));
  answer(calls.readCode, ({ url }) => codes.find(({ id }) => url.endsWith(id))!);
}

export async function launchAtHome(codes: DisposalCode[] = []): Promise<void> {
  serveHousehold(codes);
  setSession({ token: 'secret-token', userId: account.user.id });
  launch();
  await screen.findByText('On par');
}

type Element = ReturnType<typeof screen.getByRole>;

const takesTaps = (element: Element | null): boolean =>
  !element || (StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' && takesTaps(element.parent));

/** Waits, as a person would, for a dialog to finish opening. */
export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  const nativeRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  const topmost = (): Element => screen.getAllByRole(nativeRole, { name }).at(-1)!;
  await waitFor(() => expect(takesTaps(topmost())).toBe(true));
  fireEvent.press(topmost());
}

export function moveAppTo(state: AppStateStatus): void {
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([event, listener]) => event === 'change' && listener(state)),
  );
}
