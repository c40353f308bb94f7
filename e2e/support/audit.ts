import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Scales every text, as a phone's text size setting does. The browser has no such setting for pixel sizes. */
function scaleText(factor: number) {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea')].filter(
    (element) => !element.closest('[aria-hidden=true], [role=tablist]'),
  );
  const sizes = texts.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: `${parseFloat(fontSize) * factor}px`, lineHeight: `${parseFloat(lineHeight) * factor}px` };
  });
  texts.forEach(({ style }, index) => Object.assign(style, sizes[index]));
}

/** Text or controls that run off the side of the screen, other than inside something that scrolls sideways. */
function runningOff() {
  const scrollsSideways = (element: Element | null): boolean =>
    !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll<HTMLElement>('[dir], [role], input')]
    .filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]') && !scrollsSideways(element),
    )
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > window.innerWidth + 1);
    })
    .map((element) => element.textContent?.slice(0, 60));
}

/**
 * Checks the screen on show: axe finds nothing serious, and nothing runs off it at 320 wide, with normal or doubled text.
 * With SCREENSHOTS set to a folder, it saves pictures there.
 */
export async function audit(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  const picture = (suffix: string) => folder && page.screenshot({ path: join(folder, `${name}${suffix}.png`) });
  await picture('');

  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
      `axe on ${name}`,
    )
    .toEqual([]);

  const usual = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  await expect.poll(() => page.evaluate(runningOff), { message: `${name} at 320 wide` }).toEqual([]);
  await page.evaluate(scaleText, 2);
  await picture('.large');
  expect.soft(await page.evaluate(runningOff), `${name} at 200% text`).toEqual([]);
  await page.evaluate(scaleText, 0.5);
  if (usual) await page.setViewportSize(usual);
}
