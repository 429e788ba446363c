import { expect, test as base } from '../testing/fixtures';
import { WebKitPhone } from './webKitPhone';

const test = base.extend<{ webKit: WebKitPhone }>({
  webKit: async ({ city }, use) => {
    const phone = await WebKitPhone.start();
    await phone.driver.get(`${city.url}/app/`);
    await use(phone);
    await phone.close();
  },
});

test("in Safari's engine, a code earns points, and the next one opens with no server", async ({ city, webKit }) => {
  await webKit.fill('E-mail', 'ana@example.org');
  await webKit.tap('Send passcode');
  await webKit.waitForText('Passcode');
  await webKit.fill('Passcode', await city.latestPasscode('ana@example.org'));
  await webKit.tap('Sign in');
  await webKit.fill('Household name', 'Kovac home');
  await webKit.tap('Create household', 'New code', 'Glass');

  const token = await webKit.scan();
  const bin = await city.bin();
  await bin.check(token);
  await webKit.waitForText('Put your bag in');
  await bin.confirm(token);
  await webKit.waitForText('+10 points');

  await webKit.tap('Done', 'New code', 'Paper');
  const nextToken = await webKit.scan();
  expect(nextToken).not.toBe(token);
  await expect.poll(() => webKit.driver.executeScript('return Boolean(navigator.serviceWorker.controller)')).toBe(true);
  await city.stop();

  await webKit.driver.get(`${city.url}/app/`);
  await webKit.tap('Paper');
  expect(await webKit.scan()).toBe(nextToken);
});
