import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { expect } from './fixtures';
import { listAccessibilityViolations } from './listAccessibilityViolations';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const MAX_CAPTURE_COUNT = 5;

/** `hasAudit` selects one compact and one expanded layout for the accessibility audit. */
const DEVICES = [
  { width: 320, height: 568, insets: { top: 20 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 }, hasAudit: true },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { width: 1180, height: 820, insets: { top: 24, bottom: 20 }, hasAudit: true },
];

const VARIANTS = DEVICES.flatMap((device) =>
  ['light', 'dark'].map((colorScheme) => ({
    ...device,
    colorScheme,
    name: `${device.width}x${device.height}-${colorScheme}`,
  })),
).filter(({ name }) => new RegExp(process.env.VARIANTS ?? '').test(name));

/**
 * Saves the current screen at each size, in light and dark, and audits it with axe.
 * The regular expression in the `VARIANTS` environment variable selects a subset.
 * `onResize` restores what a resize loses, such as an open menu or a scroll position.
 */
export async function captureScene(page, sceneName, { hasDarkMode = true, onResize } = {}) {
  const initialSize = page.viewportSize();
  const session = await page.context().newCDPSession(page);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  for (const { name, width, height, insets, colorScheme, hasAudit } of VARIANTS) {
    if (colorScheme === 'dark' && !hasDarkMode) {
      continue;
    }
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await waitForSafeAreaInsets(page);
    await onResize?.();
    await writeFile(`${OUTPUT_DIRECTORY}/${sceneName}.${name}.png`, await captureStableFrame(page));
    if (hasAudit) {
      expect.soft(await listAccessibilityViolations(page), `${sceneName}.${name}`).toEqual([]);
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(initialSize);
}

/** In a browser, the safe area library detects new insets through a CSS transition. */
function waitForSafeAreaInsets(page) {
  return page.evaluate(async () => {
    const transitions = document
      .getAnimations()
      .filter((animation) => animation instanceof CSSTransition);
    await Promise.allSettled(transitions.map((transition) => transition.finished));
  });
}

/** Repeats until two frames are equal. A screen with a looping animation yields its last frame. */
async function captureStableFrame(page) {
  let frame = await page.screenshot();
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}
