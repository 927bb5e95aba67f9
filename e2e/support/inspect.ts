import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Phone } from './phone';

export const SMALL_PHONE = { width: 320, height: 640 };
const USUAL_PHONE = { width: 390, height: 844 };
const LARGE_PHONE = { width: 430, height: 932 };

/** Words in sight that run past the screen's edge, other than in a strip that scrolls sideways or a swiped row. */
function spilledText() {
  const slides = (box) => getComputedStyle(box).overflowX === 'auto' || box.style.transform.startsWith('translateX(-');
  const inStrip = (element) => element && (slides(element) || inStrip(element.parentElement));
  const spilled = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const holder = texts.currentNode.parentElement;
    const inSight = holder.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!inSight || holder.closest('[aria-hidden=true]') || inStrip(holder)) continue;
    const { left, right } = holder.getBoundingClientRect();
    if (left < -1 || right > innerWidth + 1) spilled.push(holder.textContent);
  }
  return document.documentElement.scrollWidth > innerWidth ? ['the page itself', ...spilled] : spilled;
}

/** Changes the browser's own font size setting, which the app follows. */
export async function setBrowserTextScale(page: Page, scale: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** Scrolls whatever is in sight to its end, and gives the function that puts it back, or null if nothing moved. */
function scrollToEnd() {
  const moved = [...document.querySelectorAll('div')]
    .filter((box) => getComputedStyle(box).overflowY === 'auto' && !box.closest('[aria-hidden=true]'))
    .filter((box) => box.scrollHeight - box.clientHeight - box.scrollTop > 24)
    .map((box) => ({ box, from: box.scrollTop }));
  for (const { box } of moved) box.scrollTop = box.scrollHeight;
  return moved.length > 0 ? () => moved.forEach(({ box, from }) => (box.scrollTop = from)) : null;
}

/** In three widths and in large text, and where it scrolls also at its end. */
async function savePictures(page: Page, stem: string) {
  const save = async (suffix: string | number) => {
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${stem}.${suffix}.png` });
  };
  const saveEnd = async (suffix: string | number) => {
    const scrollBack = await page.evaluateHandle(scrollToEnd);
    if (await scrollBack.evaluate((undo) => undo !== null)) await save(`${suffix}-end`);
    await scrollBack.evaluate((undo) => undo?.());
  };
  for (const size of [SMALL_PHONE, LARGE_PHONE, USUAL_PHONE]) {
    await page.setViewportSize(size);
    await save(size.width);
    if (size === SMALL_PHONE) await saveEnd(size.width);
  }
  await setBrowserTextScale(page, 2);
  await save('large-text');
  await saveEnd('large-text');
  await setBrowserTextScale(page, 1);
  await page.setViewportSize(SMALL_PHONE);
}

/** Checks the screen once `landmark` shows. With SCREENSHOTS=DIR it also saves pictures of it. */
export async function inspect(phone: Phone, name: string, landmark: string | RegExp | Locator) {
  const { page } = phone;
  const sign = typeof landmark === 'string' || landmark instanceof RegExp ? phone.text(landmark) : landmark;
  await expect(sign.last()).toBeVisible();
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, `axe on ${name}`).toEqual([]);
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(spilledText), { message: `overflow on ${name}`, timeout: 3000 })
    .toEqual([]);
  if (process.env.SCREENSHOTS) await savePictures(page, join(process.env.SCREENSHOTS, name));
}
