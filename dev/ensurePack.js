// Builds the course unless the pack is already current.
import { isPackCurrent } from '@ascentile/content/build/packChecksum.js';

if (!isPackCurrent()) {
  console.log('Building the course…');
  // Loaded only now, because the compiler brings MathJax with it.
  const { buildPack } = await import('@ascentile/content/build/pack.js');
  await buildPack().catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
}
