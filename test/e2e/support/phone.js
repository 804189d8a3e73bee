const WAIT_MS = 30_000;

const storageOf = (appUrl, { token, offlineSecret, account, deviceId }) => {
  const session = {
    version: 1,
    baseUrl: appUrl,
    token,
    offlineSecret,
    account,
    deviceId,
  };
  const localStorage = [
    { name: 'secure:session', value: JSON.stringify(session) },
  ];
  return { cookies: [], origins: [{ origin: appUrl, localStorage }] };
};

/** Controls by their name. Of several, the last is the one on top. */
function controlsOf(page) {
  const onTop = locator => locator.filter({ visible: true }).last();
  const button = name => onTop(page.getByRole('button', { name, exact: true }));
  const text = shown => onTop(page.getByText(shown, { exact: true }));
  return {
    button,
    text,
    tap: name => button(name).click(),
    type: (label, typed) =>
      onTop(page.getByLabel(label, { exact: true })).fill(typed),
    sees: shown => text(shown).waitFor(),
    stopsSeeing: shown => text(shown).waitFor({ state: 'hidden' }),
    openTab: name => page.getByRole('tab', { name }).click(),
    notifications: page
      .getByRole('region', { name: 'Notifications' })
      .getByRole('button'),
  };
}

/**
 * The app in a browser profile of its own, signed in if there is a `session`.
 * Other options, such as `colorScheme`, are Playwright's.
 */
export async function openPhone(
  { browser, appUrl },
  { session, model = session?.model ?? 'Pixel 9', query, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    reducedMotion: 'reduce',
    storageState: session && storageOf(appUrl, session),
    ...options,
  });
  context.setDefaultTimeout(WAIT_MS);
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', error => crashes.push(error));
  await page.goto(`${appUrl}/?${new URLSearchParams({ model, ...query })}`);

  // An installed app needs no network to start, so its own files still load.
  const isAppFile = ({ pathname }) => !pathname.startsWith('/v1/');
  async function serveAppFile(route) {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  }

  return {
    ...controlsOf(page),
    page,
    model,
    crashes,
    restart: () => page.reload(),
    close: () => context.close(),
    async setAirplaneMode(isOn) {
      await (isOn
        ? page.route(isAppFile, serveAppFile)
        : page.unroute(isAppFile));
      await context.setOffline(isOn);
    },
  };
}
