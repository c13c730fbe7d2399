import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { MOBILE_DIRECTORY, runExpo } from './runExpo';

export interface ReleaseBundle {
  platform: string;
  content: Buffer;
  isBytecode: boolean;
  /** The modules in the bundle, as its source map names them. */
  sourcePaths: string[];
}

const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readBundles(outputDirectory: string): ReleaseBundle[] {
  const metadata = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    return {
      platform,
      content: readFileSync(bundlePath),
      isBytecode: bundlePath.endsWith('.hbc'),
      sourcePaths: sourceMapSchema.parse(readJson(`${bundlePath}.map`)).sources,
    };
  });
}

/** Exports the production entry for iOS and Android, and leaves no file behind. */
export function exportBundles(feedUrl: string): ReleaseBundle[] {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'lotbook-export-'));
  const outputDirectory = path.join(temporaryDirectory, 'dist');
  const exportArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler has no build for Arm Linux.
  const isArmLinux = process.platform === 'linux' && process.arch.startsWith('arm');
  if (isArmLinux) exportArguments.push('--no-bytecode');
  try {
    // Metro caches inlined variables under TMPDIR. A private cache keeps `feedUrl` out of real builds.
    runExpo(MOBILE_DIRECTORY, exportArguments, {
      EXPO_PUBLIC_FEED_URL: feedUrl,
      TMPDIR: temporaryDirectory,
    });
    return readBundles(outputDirectory);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
