import { screen } from '@testing-library/react-native';

import stored from './0.2.0.json';
import { testUpgradeFrom } from './install';

// This phone also holds a trip of plastic and metal, whose plastic was marked "My bag is in".
testUpgradeFrom(stored, () => {
  expect(screen.getByRole('button', { name: /^Plastic/ })).toHaveTextContent(/Waiting/);
  expect(screen.getByRole('button', { name: /^Metal/ })).not.toHaveTextContent(/Waiting/);
});
