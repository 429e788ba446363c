import { calls } from '@recycling/contract';
import { screen, waitFor } from '@testing-library/react-native';

import { answer } from '../fakeServer';
import stored from './0.2.0.json';
import { testUpgradeFrom } from './install';

// This phone also holds a trip of plastic and metal, whose plastic was marked "My bag is in".
const sent = jest.fn(() => Promise.reject(new Error('Network Error')));
beforeEach(() => answer(calls.markCode, sent));

testUpgradeFrom(stored, async () => {
  await waitFor(() =>
    expect(sent).toHaveBeenCalledWith(expect.objectContaining({ url: '/codes/code-plastic', data: { bagIn: true } })),
  );
  expect(screen.getByRole('button', { name: 'Waiting' })).toHaveTextContent(/^Plastic/);
});
