import type { Browser, Locator } from '@playwright/test';

import type { Town } from '../../server/testing/people';
import { expect, type Phone, usePhone } from '../app/phone';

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

  row(text: string): Locator {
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
