import type { Account, DisposalCode, Page } from '@recycling/contract';

import { readRecording, releasedFile, releases } from '../../server/testing/releasedCity';
import { expect, test } from './phone';

for (const release of releases) {
  test(`the storage of ${release}'s web app opens signed in, with no connection`, async ({ city, phone }) => {
    const { now, answers } = await readRecording(release, 'sqlite');
    const [code] = (answers.find(({ path }) => path === '/codes?status=active')?.body as Page<DisposalCode>).items;
    const { household } = answers.find(({ path }) => path === '/account')?.body as Account;
    const storage: Record<string, string> = JSON.parse(String(await releasedFile(release, 'localStorage.json')));
    await phone.page.clock.install({ time: now });
    await phone.launch();
    await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
    await phone.page.context().setOffline(true);
    await city.stop();
    await phone.page.evaluate((items) => {
      localStorage.clear();
      for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
    }, storage);

    // The second start reads whatever the first one has made of the old storage.
    for (let start = 1; start <= 2; start += 1) {
      await phone.launch();
      await expect(phone.text('Kovač home')).toBeVisible();
      await expect(phone.text(`${household?.points} points`)).toBeVisible();
      await phone.openTab('Learn');
      await expect(phone.text('Our new bins')).toBeVisible();
      await phone.openTab('Rewards');
      await phone.tap(/^My vouchers/);
      await expect(phone.button(/A coffee.*Issued/)).toBeVisible();

      await phone.launch();
      await expect(phone.button(/^Glass.*Waiting$/)).toHaveCount('app/trip' in storage ? 1 : 0);
      await phone.tap(/^Paper/);
      expect(await phone.scan()).toBe(code?.token);
      await expect(phone.text('Centar')).toBeVisible();
    }
  });
}
