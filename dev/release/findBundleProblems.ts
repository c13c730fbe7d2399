import type { ReleaseBundle } from './exportBundles';

export const MAX_BYTECODE_BYTES = 6_500_000;
const PRODUCTION_ENTRY_PATH = '/mobile/index.ts';

const DEVELOPMENT_PATH_PATTERNS = [
  /^\/(dev|e2e|bench|test|server)\//,
  /^\/(core|mobile)\/test\//,
  /\.test\.tsx?$/,
  /\/node_modules\/(@lotbook\/dev|@testing-library|fast-check|react-native-web)\//,
];

/** Returns one message for each reason that `bundle` must not be released. */
export function findBundleProblems(bundle: ReleaseBundle, feedUrl: string): string[] {
  const problems = bundle.sourcePaths
    .filter((sourcePath) => DEVELOPMENT_PATH_PATTERNS.some((pattern) => pattern.test(sourcePath)))
    .map((sourcePath) => `contains the non-production module ${sourcePath}`);

  // The patterns would match nothing if Metro stopped naming modules from the repository root.
  if (!bundle.sourcePaths.includes(PRODUCTION_ENTRY_PATH)) {
    problems.push(`has no ${PRODUCTION_ENTRY_PATH} in its source map`);
  }
  if (!bundle.content.includes(feedUrl)) {
    problems.push(`does not contain EXPO_PUBLIC_FEED_URL (${feedUrl})`);
  }
  if (bundle.isBytecode && bundle.content.length > MAX_BYTECODE_BYTES) {
    problems.push(`has ${bundle.content.length} bytes, above the limit of ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}
