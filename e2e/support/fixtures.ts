import { test as baseTest, expect } from '@playwright/test';

/** Returns an array that collects each console error, uncaught error and request to another host. */
export async function collectViolations(context) {
  const violations = [];
  context.on('weberror', (webError) => violations.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error') {
      violations.push(message.text());
    }
  });
  await context.route(/^https?:\/\/(?!127\.0\.0\.1[:/])/, (route) => {
    violations.push(`Request to another host: url=${route.request().url()}`);
    return route.abort();
  });
  return violations;
}

export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const violations = await collectViolations(context);
    await runTest(context);
    expect(violations).toEqual([]);
  },
});

export { expect };
