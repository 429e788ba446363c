import { waitFor } from '@testing-library/react-native';

import { phone } from '@/testing/fakePhone';

import { holdFullBrightness } from './brightness';

test('the screen is bright while it is held, and as it was afterwards', async () => {
  holdFullBrightness()();
  await waitFor(() => expect(phone.brightnessLevels).toEqual([1, 0.3]));
});
