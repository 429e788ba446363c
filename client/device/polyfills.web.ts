// React Navigation uses these, which Chrome has only from 97.
import 'core-js/es/array/find-last';
import 'core-js/es/array/find-last-index';

import { InteractionManager } from 'react-native';
import { enableScreens } from 'react-native-screens';
import * as z from 'zod';

// The page's security policy forbids the `eval` that zod would try.
z.config({ jitless: true });

// Takes covered screens out of the layout, and so out of the keyboard's reach.
enableScreens();

// Without a deadline, a list draws further rows only when the browser is idle. Chromium may then not call back after
// an early scroll, and the list ends at its tenth row.
InteractionManager.setDeadline(50);
