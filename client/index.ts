import '@/device/polyfills';

import { registerRootComponent } from 'expo';

// On the web this starts fetching the household's screens. It needs Expo's loader, so it comes after that.
import '@/navigation/afterSignIn';

import { App } from './App';

registerRootComponent(App);
