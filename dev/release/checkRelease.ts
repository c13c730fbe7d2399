import { exportBundles } from './exportBundles';
import { findBundleProblems } from './findBundleProblems';

const FEED_URL = 'https://release-check.example.com';
const BYTES_PER_MB = 1_000_000;

console.log('Exporting the production entry for iOS and Android...');

for (const bundle of exportBundles(FEED_URL)) {
  const sizeMb = (bundle.content.length / BYTES_PER_MB).toFixed(2);
  const format = bundle.isBytecode ? 'Hermes bytecode' : 'JavaScript (bytecode size not checked)';
  console.log(
    `${bundle.platform}: ${bundle.sourcePaths.length} modules, ${sizeMb} MB of ${format}`,
  );

  for (const problem of findBundleProblems(bundle, FEED_URL)) {
    console.error(`The ${bundle.platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
