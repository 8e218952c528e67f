/** Opens the preview. `forms` are `FormSeed`s; every other option is a query parameter. */
export async function openApp(page, { forms = [], ...queryParameters } = {}) {
  await page.addInitScript((seeds) => (globalThis.formSeeds = seeds), forms);
  await page.goto(`/?${new URLSearchParams(queryParameters)}`);
  await Promise.race([
    page.getByRole('heading').first().waitFor({ timeout: 60_000 }),
    new Promise((_resolve, reject) => page.once('pageerror', reject)),
  ]);
}

/** Changes a query parameter, such as `sqlError`, without a reload. An empty value removes it. */
export async function setQueryParameter(page, name, value) {
  const url = new URL(page.url());
  url.searchParams.set(name, value);
  await page.evaluate((href) => history.replaceState(null, '', href), url.href);
}
