const PHONE_VIEWPORT = {width: 390, height: 844};
const API_URL_PATTERN = '**/api/**';

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    // Chromium itself logs each failed request, expected or not.
    if (isProblem && !message.text().startsWith('Failed to load resource')) {
      problems.push(message.text());
    }
  });
  return problems;
}

/** One installation of the app: a browser context with its own storage. */
export async function createPhone({browser, previewUrl, contextOptions}) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    ...contextOptions,
  });
  const page = await context.newPage();
  const consoleProblems = collectConsoleProblems(page);
  const abortRequest = (route) => route.abort('internetdisconnected');
  await page.goto(previewUrl);

  function setVisibility(visibilityState) {
    return page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  return {
    page,
    consoleProblems,
    close: () => context.close(),
    relaunchApp: () => page.reload(),
    moveToBackground: () => setVisibility('hidden'),
    moveToForeground: () => setVisibility('visible'),

    async signIn({email, password}) {
      await page.getByTestId('welcome.email').fill(email);
      await page.getByTestId('welcome.password').fill(password);
      await page.getByTestId('welcome.signIn').click();
      await page.getByTestId('home').waitFor();
    },

    /** Cuts off the API. The app's own files still load, as on a phone. */
    async setOffline(isOffline) {
      await (isOffline
        ? page.route(API_URL_PATTERN, abortRequest)
        : page.unroute(API_URL_PATTERN, abortRequest));
      await page.evaluate(
        (value) => window.threefoldServices.network.setConnected(value),
        !isOffline,
      );
    },

    setDeviceTime: (timeMs) =>
      page.evaluate(
        (value) => window.threefoldServices.clock.setTime(value),
        timeMs,
      ),

    /** The arguments of each call to a stand-in, such as 'dialNumber'. */
    getDeviceCalls: (callName) =>
      page.evaluate(
        (name) =>
          window.threefoldServices.calls
            .filter((call) => call.name === name)
            .map((call) => call.argument),
        callName,
      ),

    getDeviceState: (stateKey) =>
      page.evaluate((key) => window.threefoldServices.state.get(key), stateKey),

    setDeviceState: (stateKey, stateValue) =>
      page.evaluate(
        ([key, value]) => window.threefoldServices.state.set(key, value),
        [stateKey, stateValue],
      ),
  };
}
