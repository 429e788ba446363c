import { lazyComponent } from '@/components/lazyComponent';

// Sign in does not wait for this code, which comes while the user types.
const loading = import('./HouseholdNavigator');

export const HouseholdNavigator = lazyComponent(async () => (await loading).HouseholdNavigator);
