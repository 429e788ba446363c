import { InteractionManager } from 'react-native';
import { enableScreens } from 'react-native-screens';
import * as z from 'zod';

// The page's security policy forbids the `eval` that zod would try.
z.config({ jitless: true });

// Takes covered screens out of the layout, and so out of the tab order.
enableScreens();

// Without a deadline, a list draws further rows only when the browser is idle. Chromium may then not call back after
// an early scroll, and the list ends at its tenth row.
InteractionManager.setDeadline(50);

// React Navigation uses these, which Chrome has only from 97. Those of core-js would add 4.5 kB to the first visit.
if (!('findLast' in Array.prototype)) {
  type Test = (item: unknown, index: number) => unknown;
  function findLastIndex(this: unknown[], test: Test): number {
    let index = this.length - 1;
    while (index >= 0 && !test(this[index], index)) index--;
    return index;
  }
  function findLast(this: unknown[], test: Test): unknown {
    return this[findLastIndex.call(this, test)];
  }
  // eslint-disable-next-line no-extend-native
  Object.defineProperties(Array.prototype, { findLast: { value: findLast }, findLastIndex: { value: findLastIndex } });
}
