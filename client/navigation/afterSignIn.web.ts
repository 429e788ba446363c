import { lazyComponent } from '@/components/lazyComponent';

// The sign-in screen does not wait for this code, which loads while the user types.
const loading = import('./SignedIn');

export const SignedIn = lazyComponent(async () => (await loading).SignedIn);
