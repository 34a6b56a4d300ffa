import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // These load the address bar's pages for every context, which takes over a second of CPU time.
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's own, so it repeats the features that reach the network.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

/** Playwright's launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return {
    executablePath,
    args: [
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      `--disable-features=${DISABLED_FEATURES}`,
    ],
  };
}
