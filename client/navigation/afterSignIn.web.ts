import { lazyComponent } from '@/components/lazyComponent';

// Sign in does not wait for this code, which comes while the user types.
const loading = import('./SignedIn');

export const SignedIn = lazyComponent(async () => (await loading).SignedIn);
