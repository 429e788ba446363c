import { lazyScreen } from './lazyScreen';

// Sign in does not wait for this code, which comes while the user types.
const coming = import('./HouseholdNavigator');

export const HouseholdNavigator = lazyScreen(async () => (await coming).HouseholdNavigator);
