import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';
import { Builder, By, type WebDriver, type WebElement } from 'selenium-webdriver';

import { findFreePort } from '../../server/testing/nginx';
import { decodeQr } from '../testing/qr';

const timeoutMs = 30_000;

/** The web app in WebKitGTK, which shares Safari's engine. Playwright cannot drive it, so WebDriver does. */
export class WebKitPhone {
  private constructor(
    readonly driver: WebDriver,
    readonly close: () => Promise<void>,
  ) {}

  /** Needs a display, such as that of `xvfb-run`. */
  static async start(): Promise<WebKitPhone> {
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const server = spawn('WebKitWebDriver', [`--port=${port}`], {
      stdio: 'ignore',
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    });
    await once(server, 'spawn');
    await expect(() => fetch(`${url}/status`)).toPass({ timeout: timeoutMs });
    const driver = await new Builder().usingServer(url).forBrowser('MiniBrowser').build();
    await driver.manage().window().setRect({ width: 450, height: 900 });
    return new WebKitPhone(driver, () => driver.quit().finally(() => server.kill()));
  }

  /** Covered screens stay in the page, so only what shows counts. */
  private find(xpath: string): Promise<WebElement> {
    const firstShown = async (): Promise<WebElement | undefined> => {
      for (const element of await this.driver.findElements(By.xpath(xpath))) {
        if (await element.isDisplayed().catch(() => false)) return element;
      }
    };
    return this.driver.wait(firstShown, timeoutMs, `Nothing shows for ${xpath}`) as Promise<WebElement>;
  }

  async waitForText(text: string): Promise<void> {
    await this.find(`//*[@dir="auto"][starts-with(., "${text}")]`);
  }

  async fill(label: string, text: string): Promise<void> {
    await (await this.find(`//input[@aria-label="${label}"]`)).sendKeys(text);
  }

  /** A button's text may start with an icon. */
  async tap(...names: string[]): Promise<void> {
    for (const name of names) {
      const xpath = `//*[@role="button"][@aria-label="${name}" or .//*[@dir="auto"][. = "${name}"]]`;
      // What has just opened takes no taps for a moment.
      await expect(async () => (await this.find(xpath)).click()).toPass({ timeout: timeoutMs });
    }
  }

  /** The token, as a scanner reads it off the screen. */
  async scan(): Promise<string> {
    const read = async (): Promise<string | undefined> =>
      decodeQr(Buffer.from(await this.driver.takeScreenshot(), 'base64'));
    return this.driver.wait(read, timeoutMs, 'The screen shows no QR code that can be read') as Promise<string>;
  }
}
