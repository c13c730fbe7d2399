import { findBundleProblems } from './findBundleProblems';

const FEED_URL = 'https://feed.example.com';

function buildBundle(overrides = {}) {
  return {
    platform: 'ios',
    content: Buffer.from(FEED_URL),
    isBytecode: true,
    sourcePaths: ['/mobile/index.ts', '/core/src/index.ts', '/node_modules/a-library/dev/index.js'],
    ...overrides,
  };
}

describe('findBundleProblems', () => {
  it('accepts app, core and library modules', () => {
    expect(findBundleProblems(buildBundle(), FEED_URL)).toEqual([]);
  });

  it.each([
    '/dev/samples/createSampleIpos.ts',
    '/core/test/buildIpo.ts',
    '/mobile/test/setup.ts',
    '/mobile/src/App.test.tsx',
    '/server/src/main.ts',
    '/node_modules/@testing-library/react-native/build/index.js',
  ])('rejects the module %s', (sourcePath) => {
    const bundle = buildBundle({ sourcePaths: ['/mobile/index.ts', sourcePath] });

    expect(findBundleProblems(bundle, FEED_URL)).toEqual([
      `contains the non-production module ${sourcePath}`,
    ]);
  });

  it('rejects a source map whose paths do not start at the repository root', () => {
    const bundle = buildBundle({ sourcePaths: ['index.ts', '../dev/index.tsx'] });

    expect(findBundleProblems(bundle, FEED_URL)).toEqual([
      'has no /mobile/index.ts in its source map',
    ]);
  });

  it('rejects a bundle with another feed URL', () => {
    const bundle = buildBundle({ content: Buffer.from('https://stale.example.com') });

    expect(findBundleProblems(bundle, FEED_URL)).toEqual([
      'does not contain EXPO_PUBLIC_FEED_URL (https://feed.example.com)',
    ]);
  });

  it.each([
    [6_500_000, true, []],
    [6_500_001, true, ['has 6500001 bytes, above the limit of 6500000']],
    [6_500_001, false, []],
  ])('for %d bytes with isBytecode %s returns %j', (byteCount, isBytecode, expectedProblems) => {
    const bundle = buildBundle({ content: Buffer.alloc(byteCount, FEED_URL), isBytecode });

    expect(findBundleProblems(bundle, FEED_URL)).toEqual(expectedProblems);
  });
});
