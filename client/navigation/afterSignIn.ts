// The native app has all of its code in one bundle.
export { SignedIn } from './SignedIn';
