import { buildDefinition, buildQuestion } from '../domain/test/builders';
import { expect, test } from './support/fixtures';
import { openKiosk } from './support/openKiosk';

const LANDSCAPE_PHONE = { width: 844, height: 390 };
const LANDSCAPE_KEYBOARD_HEIGHT = 200;

/** Returns whether the pad shows ink at each point, given as fractions of its size. */
async function sampleInk(kiosk, points) {
  const png = await kiosk.getSignaturePad().screenshot();
  return kiosk.page.evaluate(
    async ({ bytes, points }) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      return points.map(([x, y]) =>
        context
          .getImageData(x * image.width - 2, y * image.height - 2, 5, 5)
          .data.some((channel) => channel < 100),
      );
    },
    { bytes: [...png], points },
  );
}

test(
  'a 300-character label leaves the field, its error and Next above a landscape keyboard',
  { tag: '@phone' },
  async ({ page }) => {
    const label = 'Where can we reach you? '.repeat(13).slice(0, 299) + '?';
    const questions = [
      buildQuestion({ id: 'email', type: 'email', label }),
      buildQuestion({ label: 'Name' }),
    ];
    const kiosk = await openKiosk(page, {
      definition: buildDefinition({ questions }),
      settings: { textSize: 'extra_large' },
    });
    // A browser has no on-screen keyboard, so the viewport shrinks to the area above one.
    await page.setViewportSize({
      ...LANDSCAPE_PHONE,
      height: LANDSCAPE_PHONE.height - LANDSCAPE_KEYBOARD_HEIGHT,
    });

    await kiosk.answerText(label, 'abc');
    await kiosk.goNext();

    await expect(kiosk.getControl(label, 'textbox')).toBeInViewport({ ratio: 1 });
    await expect(kiosk.getError()).toBeInViewport({ ratio: 1 });
    await expect(kiosk.getControl('Next')).toBeInViewport({ ratio: 1 });

    await kiosk.answerText(label, 'ada@example.com');
    await kiosk.goNext();

    await expect(kiosk.getQuestion('Name')).toBeVisible();
  },
);

test(
  'two signature strokes keep their shape after a rotation',
  { tag: '@phone' },
  async ({ page }) => {
    const questions = [buildQuestion({ type: 'signature' })];
    const kiosk = await openKiosk(page, { definition: buildDefinition({ questions }) });
    const horizontalStroke = [
      [0.1, 0.3],
      [0.5, 0.3],
    ];
    const verticalStroke = [
      [0.8, 0.1],
      [0.8, 0.7],
    ];
    const blankPoint = [0.65, 0.3];
    await kiosk.drawSignature(horizontalStroke);
    await kiosk.drawSignature(verticalStroke);

    await page.setViewportSize(LANDSCAPE_PHONE);

    await expect
      .poll(() => sampleInk(kiosk, [...horizontalStroke, ...verticalStroke, blankPoint]))
      .toEqual([true, true, true, true, false]);
    const { width, height } = await kiosk.getSignaturePad().boundingBox();
    expect(width / height).toBeCloseTo(2, 1);
  },
);
