import type { Locator } from '@playwright/test';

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

export const phoneSizes = [
  { name: 'an ordinary phone', viewport: { width: 390, height: 844 }, textSize: 16 },
  { name: 'a small phone at 200% text', viewport: { width: 320, height: 640 }, textSize: 32 },
];

/** Gives the phone that size. The returned check waits for `shown`, then holds the screen to WCAG and to the size. */
export async function screenCheck(
  phone: Phone,
  { viewport, textSize }: (typeof phoneSizes)[number],
): Promise<(shown: Locator) => Promise<void>> {
  const { page } = phone;
  await page.setViewportSize(viewport);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await (await page.context().newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: textSize } });
  return async (shown) => {
    await expect(shown).toBeVisible();
    expect.soft(await phone.accessibilityViolations(), String(shown)).toEqual([]);
    expect.soft(await page.evaluate(layoutFaults), String(shown)).toEqual([]);
  };
}
