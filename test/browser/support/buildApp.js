import { exportApp } from '../../support/exportApp.js';
import { serveDirectory } from '../../support/serveDirectory.js';

/** Playwright's global setup: exports the dev entry once and serves it to every test. */
export default async function buildApp() {
  const build = await exportApp('dev', ['--platform', 'web']);
  const site = await serveDirectory(build.directory);
  process.env.APP_URL = site.url;
  return async () => {
    site.close();
    await build.remove();
  };
}
