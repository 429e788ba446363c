import type { Locator } from '@playwright/test';

import { findTextFaults } from '../layout/textFaults';
import { yogaDifferences } from '../layout/yoga';
import { expect, type Phone } from './phone';

/** Whatever sticks out of the screen sideways, or is too small for a thumb. */
const layoutFaults = (): (string | null)[] =>
  [...document.querySelectorAll('[dir=auto], input, [role=button], [role=tab], [role=radio], [role=switch]')]
    .filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'),
    )
    .filter((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const isTarget = element.matches('input, [role=button], [role=tab], [role=radio], [role=switch]');
      return left < 0 || right > innerWidth + 0.5 || (isTarget && Math.min(width, height) < 48);
    })
    .map((element) => element.getAttribute('aria-label') ?? element.textContent);

export const smallPhone = { name: 'a small phone at 200% text', viewport: { width: 320, height: 640 }, textSize: 32 };
export const phoneSizes = [
  { name: 'an ordinary phone', viewport: { width: 390, height: 844 }, textSize: 16 },
  smallPhone,
];

export async function resize({ page }: Phone, { viewport, textSize }: typeof smallPhone): Promise<void> {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await (await page.context().newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: textSize } });
}

/** Gives the phone that size. The returned check waits for `shown`, then holds the screen to WCAG and to the size. */
export async function screenCheck(phone: Phone, size: typeof smallPhone): Promise<(shown: Locator) => Promise<void>> {
  await resize(phone, size);
  return async (shown) => {
    await expect(shown).toBeVisible();
    expect.soft(await phone.accessibilityViolations(), String(shown)).toEqual([]);
    expect.soft(await phone.page.evaluate(layoutFaults), String(shown)).toEqual([]);
  };
}

/** Every text fits in Chromium, and has the same box in Yoga, which lays the screen out on a phone. */
export async function expectTextsToFit({ page }: Phone, screenName: string): Promise<void> {
  const faults = [...(await page.evaluate(findTextFaults)), ...(await yogaDifferences(page))];
  expect.soft(faults, screenName).toEqual([]);
}
