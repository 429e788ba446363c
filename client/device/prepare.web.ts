import { enableScreens } from 'react-native-screens';
import * as z from 'zod';

// The page's security policy forbids the `eval` that zod would try.
z.config({ jitless: true });

// Takes covered screens out of the layout, and so out of the keyboard's reach.
enableScreens();

// Browsers offer service workers on https and localhost alone.
if (!__DEV__ && 'serviceWorker' in navigator) {
  addEventListener('load', () => navigator.serviceWorker.register('/app/serviceWorker.js').catch(console.warn));
}
