// Runs before development, tests and benchmarks, which need PostgreSQL and a current pack.
import { isPackCurrent } from '@ascentile/content/build/packChecksum.js';
import { withAdminClient } from './postgres.js';

try {
  // Fails once here, where otherwise every test would.
  await withAdminClient(() => {});
  if (!isPackCurrent()) {
    console.log('Building the course…');
    // Loaded only now, because the compiler brings MathJax with it.
    const { buildPack } = await import('@ascentile/content/build/pack.js');
    await buildPack();
  }
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
