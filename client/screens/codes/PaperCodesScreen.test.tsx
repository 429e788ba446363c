import { act, screen, waitFor } from '@testing-library/react-native';

import { setSession } from '@/store/session';
import { phone, print, sharing } from '@/testing/fakePhone';
import { launchAtHome, tap } from '@/testing/launch';
import { activeCode } from '@/testing/samples';

const digits = '4821 3907 5612 0498 3376 5021 9843 7765';

async function openSheet() {
  await launchAtHome([activeCode('glass')]);
  await tap('Print or send');
}

test('the sheet is sent as a PDF, which goes when the user signs out', async () => {
  await openSheet();

  await tap('Send as PDF');

  await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalledWith('file:///cache/codes.pdf', expect.anything()));
  expect([...phone.files.values()]).toEqual([expect.stringContaining(digits)]);
  act(() => setSession(null));
  expect(phone.files.size).toBe(0);
});

test('a failure to print is shown, but closing the print window is none', async () => {
  await openSheet();
  print.printAsync.mockRejectedValueOnce(new Error('No print service'));
  await tap('Print');
  await screen.findByText(/^The sheet could not be made/);

  print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await tap('Print');

  await waitFor(() => expect(print.printAsync).toHaveBeenCalledTimes(2));
  await screen.findByRole('button', { name: 'Print', busy: false });
  expect(screen.queryByText(/^The sheet could not be made/)).toBeNull();
  expect(print.printAsync.mock.lastCall[0].html).toContain(digits);
});
