const STEP_COUNT = 8;
const STATIONARY_FRAME_COUNT = 10;

/** Sends real touch events: down at the first point, through the others, then up. */
export async function dragTouch(page, points, { onTouchStart } = {}) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [points[0]]);
  await onTouchStart?.();
  for (const [index, end] of points.slice(1).entries()) {
    const start = points[index];
    for (let step = 1; step <= STEP_COUNT; step += 1) {
      const fraction = step / STEP_COUNT;
      await sendTouch('touchMove', [
        { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction },
      ]);
    }
  }
  // A touch that ends at speed is a fling, and Chromium ignores the first tap after one.
  for (let frameIndex = 0; frameIndex < STATIONARY_FRAME_COUNT; frameIndex += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await sendTouch('touchEnd', []);
  await session.detach();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
