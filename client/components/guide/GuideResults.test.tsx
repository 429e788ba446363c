import { calls } from '@recycling/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { answer } from '@/testing/fakeServer';
import { launchAtHome, tap } from '@/testing/launch';
import { pageOf } from '@/testing/samples';

const jar = { aliases: [], category: 'glass', note: '', key: 'jar' };

test("a typo in the other language is a guess in the app's, which offers a code once it is accepted", async () => {
  answer(calls.listGuide, () =>
    pageOf([
      { ...jar, item: 'Jar', language: 'en' },
      { ...jar, item: 'Tegla', language: 'sr' },
    ]),
  );
  await launchAtHome();
  await tap('New code');
  const field = await screen.findByLabelText('Where does this go?');
  await act(async () => fireEvent.changeText(field, 'tgela'));

  await screen.findByText('Did you mean');
  expect(screen.queryByText('Make a code for glass')).toBeNull();
  await tap(/^Jar/);
  expect(screen.getByText('Make a code for glass')).toBeTruthy();
  expect(screen.getByText(/hazard sign/)).toBeTruthy();

  await act(async () => fireEvent.changeText(field, 'paraquat jar'));
  for (const text of ['Not in the guide', /hazard sign/]) expect(screen.getByText(text)).toBeTruthy();
});

test('an answer is headed by the name that matched, and a choice by what tells its entries apart', async () => {
  const none = { category: null, note: '', language: 'en' };
  answer(calls.listGuide, () =>
    pageOf([
      { ...jar, item: 'Jar', aliases: ['jam'], language: 'en' },
      { ...none, item: 'Leftover food', aliases: ['jam'] },
      { ...none, item: 'Mirror', aliases: ['window glass'] },
    ]),
  );
  await launchAtHome();
  await tap('New code');
  const field = await screen.findByLabelText('Where does this go?');

  await act(async () => fireEvent.changeText(field, 'window glass'));
  await screen.findByText('Window glass');
  expect(screen.queryByText(/Mirror|hazard sign/)).toBeNull();

  await act(async () => fireEvent.changeText(field, 'jam'));
  for (const text of ['Which one do you have?', 'Jar', 'Leftover food']) expect(screen.getByText(text)).toBeTruthy();
});
