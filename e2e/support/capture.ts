import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/commands';
import { selectVariants } from './variants';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');
const PHONE_HEIGHTS = { 320: 568, 390: 844, 430: 932 };
const WIDTHS = selectVariants('SCREENSHOT_WIDTHS', [320, 390, 430] as const);
const COLOR_SCHEMES = selectVariants('SCREENSHOT_SCHEMES', ['light', 'dark'] as const);
const MAX_HEIGHT = Number(process.env.SCREENSHOT_MAX_HEIGHT ?? 2400);
// A sheet grows by only a part of the added height, and a virtualized list renders more rows as it grows.
const MAX_RESIZE_COUNT = 5;

export interface CaptureOptions {
  /** With `false` the picture shows only what fits on the phone. */
  fullContent?: boolean;
}

/** Waits for fonts and transitions, and for the renders that `onLayout` handlers cause. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
    for (let frameCount = 0; frameCount < 6; frameCount++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Returns the largest height that a visible scroll view hides, within the topmost modal if one is open. */
function getOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const container = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
    const overflowHeights = [...container.querySelectorAll('*')]
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

async function resizeViewport(page: Page, width: number, height: number): Promise<void> {
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
}

async function growViewport(page: Page, width: number, initialHeight: number): Promise<void> {
  let height = initialHeight;
  for (let resizeCount = 0; resizeCount < MAX_RESIZE_COUNT; resizeCount++) {
    const contentHeight = Math.min(MAX_HEIGHT, height + (await getOverflowHeight(page)));
    if (contentHeight <= height) {
      return;
    }
    height = contentHeight;
    await resizeViewport(page, width, height);
  }
}

/** Saves `<name>-<language>-<scheme>-<width>.png` for each selected width and colour scheme. */
export async function captureVariants(
  page: Page,
  name: string,
  language: string,
  { fullContent = true }: CaptureOptions = {}
): Promise<void> {
  const initialViewport = page.viewportSize();
  for (const width of WIDTHS) {
    await resizeViewport(page, width, PHONE_HEIGHTS[width]);
    if (fullContent) {
      await growViewport(page, width, PHONE_HEIGHTS[width]);
    }
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${language}-${colorScheme}-${width}.png`) });
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  if (initialViewport) {
    await resizeViewport(page, initialViewport.width, initialViewport.height);
  }
}
