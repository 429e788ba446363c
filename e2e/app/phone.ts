import AxeBuilder from '@axe-core/playwright';
import type { BrowserContext, Locator, Page, WebSocketRoute } from '@playwright/test';

import type { Resident, Town } from '../../server/testing/people';
import { expect, test as base } from '../testing/fixtures';
import { decodeQr } from '../testing/qr';

export { expect };

/** The phone app in one browser, used by the names that a person sees. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly city: Town,
  ) {}

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Covered screens stay in the page, so only what shows counts. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  get qr(): Locator {
    return this.page.getByRole('img', { name: /^QR / });
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async launch(): Promise<void> {
    await this.page.goto(`${this.city.url}/app/`);
  }

  async askForPasscode(email: string): Promise<string> {
    await this.field('E-mail').fill(email);
    await this.tap('Send passcode');
    await expect(this.field('Passcode')).toBeVisible();
    return this.city.latestPasscode(email.toLowerCase());
  }

  /** From the sign-in screen. */
  async signIn(email: string): Promise<void> {
    await this.field('Passcode').fill(await this.askForPasscode(email));
    await this.tap('Sign in');
  }

  /** Launches the app, signs in as someone with a household, and waits until Home has loaded. */
  async openAs(resident: Resident): Promise<void> {
    await this.launch();
    await this.signIn(resident.user.email);
    // The list under the balance card, with its spinners, is drawn after the card.
    await expect(this.button(/^Codes history/)).toBeVisible();
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }

  /** Launches the app as it would start for someone who signed in earlier, in any language. */
  async launchSignedIn({ token, user }: Resident): Promise<void> {
    const session = JSON.stringify({ token, userId: user.id });
    await this.page.addInitScript((stored) => localStorage.setItem('app/session', stored), session);
    await this.launch();
  }

  /** The token, as a scanner reads it off the screen. */
  async scan(): Promise<string> {
    await expect(this.qr).toBeVisible();
    const token = await decodeQr(await this.page.screenshot());
    if (!token) throw new Error('The screen shows no QR code that can be read');
    return token;
  }

  /** Stands between the app and the hub, since taking a browser offline leaves its sockets open. Call before launch. */
  async controlHub(): Promise<{ cut: () => Promise<void>; mend: () => void }> {
    let isCut = false;
    const sockets: WebSocketRoute[] = [];
    await this.page.routeWebSocket(/\/hub/, (socket) => {
      if (isCut) return socket.close();
      sockets.push(socket, socket.connectToServer());
    });
    return {
      async cut() {
        isCut = true;
        await Promise.all(sockets.splice(0).map((socket) => socket.close()));
      },
      mend() {
        isCut = false;
      },
    };
  }

  /** Waits until the app has kept its own files and the city's lists, then takes the network away. */
  async loseSignal(): Promise<void> {
    await this.page.waitForFunction(
      () =>
        navigator.serviceWorker.controller &&
        ['/bins', '/guide'].every((list) => Object.keys(localStorage).some((key) => key.endsWith(list))),
    );
    await this.page.context().setOffline(true);
  }

  async regainSignal(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  async accessibilityViolations(): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }
}

/** Runs `use` with a phone, and fails if the app threw or broke the page's security policy meanwhile. */
export async function usePhone(
  context: BrowserContext,
  city: Town,
  use: (phone: Phone) => Promise<void>,
): Promise<void> {
  const faults: string[] = [];
  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  context.on('console', (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()));
  await use(new Phone(await context.newPage(), city));
  expect(faults).toEqual([]);
}

export const test = base.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: ({ context, city }, use) => usePhone(context, city, use),
  secondPhone: async ({ browser, city }, use) => {
    const context = await browser.newContext();
    await usePhone(context, city, use);
    await context.close();
  },
});
