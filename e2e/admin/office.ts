import type { Browser, Locator } from '@playwright/test';

import { Caller } from '../../server/testing/caller';
import type { Town } from '../../server/testing/people';
import { expect, type Phone, test as base, usePhone } from '../app/phone';

export { expect };

export const operator = 'operator@example.org';
export const deskSize = { width: 1280, height: 800 };

/** The web admin in one browser, used by the names that a person sees. */
export class Office {
  constructor(
    readonly screen: Phone,
    private readonly town: Town,
  ) {}

  get dialog(): Locator {
    return this.screen.page.getByRole('dialog');
  }

  row(text: string | RegExp): Locator {
    return this.screen.page.getByRole('row').filter({ hasText: text });
  }

  async signIn(email: string): Promise<void> {
    await this.screen.page.goto(`${this.town.url}/admin/`);
    await this.screen.signIn(email);
    await expect(this.screen.button('Sign out')).toBeVisible();
  }

  async open(name: string): Promise<void> {
    await this.screen.page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
    await expect(this.screen.page.getByRole('heading', { level: 1 })).toHaveText(name);
    await expect(this.screen.page.getByRole('progressbar')).toHaveCount(0);
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(fields)) await this.screen.field(label).fill(text);
  }

  async choose(choices: Record<string, string>): Promise<void> {
    for (const [name, label] of Object.entries(choices)) {
      await this.screen.page.getByRole('combobox', { name, exact: true }).selectOption({ label });
    }
  }

  /** Makes calls with this browser's sign-in, behind its pages' back. */
  async caller(): Promise<Caller> {
    const session = await this.screen.page.evaluate(() => localStorage['recycling-admin']);
    return new Caller(() => this.town.url, JSON.parse(session).state.token);
  }

  /** The next writes to a matching address reach the server, but their replies do not come back. */
  async loseReplies(url: RegExp, count = 1): Promise<void> {
    let left = count;
    await this.screen.page.route(url, async (route) => {
      if (route.request().method() === 'GET' || left === 0) return route.fallback();
      left -= 1;
      await route.fetch();
      await route.abort();
    });
  }

  /** Fills the open dialog in, presses its button and waits until it has closed. */
  async submit(button: string, fields: Record<string, string> = {}): Promise<void> {
    await this.fill(fields);
    await this.dialog.getByRole('button', { name: button, exact: true }).click();
    await expect(this.dialog).toBeHidden();
  }

  async chooseFile(label: string, name: string, buffer: Buffer): Promise<void> {
    await this.dialog.getByLabel(label, { exact: true }).setInputFiles({ name, mimeType: 'text/plain', buffer });
  }
}

/** Runs `use` in a browser of its own, which shares no sign-in with another. */
export async function inOwnBrowser(browser: Browser, town: Town, use: (screen: Phone) => Promise<void>): Promise<void> {
  const context = await browser.newContext();
  await usePhone(context, town, use);
  await context.close();
}

/** `office` is the demo's operator, signed in at a desk. */
export const test = base.extend<{ office: Office }>({
  office: async ({ city, phone }, use) => {
    await phone.page.setViewportSize(deskSize);
    const office = new Office(phone, city);
    await office.signIn(operator);
    await use(office);
  },
});

/** The page meets WCAG 2.2 AA, and is no wider than its window. */
export async function check({ screen }: Office, name: string): Promise<void> {
  expect.soft(await screen.accessibilityViolations(), name).toEqual([]);
  expect.soft(await screen.page.evaluate(() => document.body.scrollWidth - innerWidth), name).toBeLessThanOrEqual(0);
}
