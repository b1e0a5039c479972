import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../e2e/support';

const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);
const SETTLE_DELAY_MS = 350;
const MAX_HEIGHT = 4000;

/** Imitates the system's large text, which a browser does not apply to pixel sizes. */
function scaleText(scale) {
  const TITLE_SIZE = 22;
  for (const element of document.querySelectorAll('[dir="auto"], input, textarea')) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (element.dataset.isScaled || fontFamily.includes('ionicons')) continue;
    const factor = parseFloat(fontSize) >= TITLE_SIZE ? Math.min(scale, 1.2) : scale;
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}

function measureScrollOverflow() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

function findSmallControls() {
  const MIN_SIZE = 43.5;
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  const selector = ['input', 'select', ...roles.map((role) => `[role="${role}"]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility())
    .filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      return width < MIN_SIZE || height < MIN_SIZE;
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

async function auditAccessibility(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch and with the screen reader, not by keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    // React Native Web leaves `aria-modal` without its role on a modal that another one covers.
    .exclude('[aria-modal="true"]:not([role="dialog"])')
    .analyze();
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
    );
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
  expect
    .soft(await page.evaluate(findSmallControls), `controls under 44 px on ${name}`)
    .toEqual([]);
}

/**
 * Saves `screenshots/<scheme>/<name>.png` and audits the screen's accessibility. With `isFullHeight`
 * it also saves `<name>-full.png`, tall enough to show everything that scrolls.
 */
export async function captureScreen(page, name, { isFullHeight = false } = {}) {
  const viewport = page.viewportSize();
  const pathPrefix = `screenshots/${test.info().project.use.colorScheme}/${name}`;
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  if (TEXT_SCALE !== 1) await page.evaluate(scaleText, TEXT_SCALE);
  await page.screenshot({ path: `${pathPrefix}.png` });
  await auditAccessibility(page, name);
  if (!isFullHeight) return;

  const overflow = await page.evaluate(measureScrollOverflow);
  await page.setViewportSize({
    ...viewport,
    height: Math.min(viewport.height + overflow, MAX_HEIGHT),
  });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${pathPrefix}-full.png` });
  await page.setViewportSize(viewport);
}
