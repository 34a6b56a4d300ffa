import { expect } from '@playwright/test';
import { checkScreen } from './checkScreen.js';

// Chromium logs these itself for every refused or failed request, which tests cause on purpose.
const NETWORK_LOG = /^Failed to load resource|^WebSocket connection to/;

function collectConsoleFaults(page) {
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !NETWORK_LOG.test(message.text()))
      faults.push(message.text());
  });
  return faults;
}

/** Returns the function that cuts or restores the network. Offline mode alone leaves sockets open. */
async function createOfflineSwitch(browserContext) {
  const sockets = [];
  let isOffline = false;
  await browserContext.routeWebSocket(/socket\.io/, (socket) => {
    if (isOffline) socket.close();
    else sockets.push(socket, socket.connectToServer());
  });
  return async (value) => {
    isOffline = value;
    await browserContext.setOffline(isOffline);
    if (isOffline) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };
}

/** Opens the app in `browserContext`, which stands for one phone. */
export async function createDevice(browserContext, server, { hasPanel = false } = {}) {
  await browserContext.addInitScript(
    (config) => Object.assign(globalThis, { ASCENTILE_DEV_CONFIG: config }),
    { apiUrl: server.url, controlUrl: server.controlUrl, hasPanel },
  );
  const setOffline = await createOfflineSwitch(browserContext);
  const page = await browserContext.newPage();
  const consoleFaults = collectConsoleFaults(page);
  await page.goto(process.env.APP_URL);

  // Screens lower in the stack stay in the page, hidden. A string must match a whole name.
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const getText = (text) => page.getByText(text).filter({ visible: true }).first();
  const tap = (name, role = 'button') => getByRole(role, name).last().click();

  return {
    page,
    consoleFaults,
    setOffline,
    getByRole,
    getText,
    tap,
    fill: (label, text) => getByRole('textbox', label).fill(text),
    expectText: (text) => expect(getText(text)).toBeVisible(),
    checkScreen: (name) => checkScreen(page, name),
    restart: () => page.goto(process.env.APP_URL),
    /** Fails calls to the API alone, so that the app can still be restarted. */
    blockApi: () => browserContext.route(`${server.url}/**`, (route) => route.abort()),
    unblockApi: () => browserContext.unroute(`${server.url}/**`),
    /** A headless tab never changes visibility by itself. */
    setBackground: (isBackground) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isBackground ? 'hidden' : 'visible',
      ),
    async signIn(email) {
      await getByRole('textbox', 'E-mail address').fill(email);
      await tap('Send me a code');
      await getByRole('textbox', 'Code').waitFor();
      await getByRole('textbox', 'Code').fill(server.mail.findCode(email));
      await expect(getByRole('textbox', 'Code')).toBeHidden();
    },
  };
}
