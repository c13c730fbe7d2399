import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { BRAND_ICON_COLORS, BRAND_MARK_PATH, BRAND_MARK_SIZE } from '../../mobile/assets/brandMark';
import { COLORS } from '../../mobile/src/theme/colors';

interface BrandImage {
  sizePx: number;
  /** The height of the mark as a fraction of `sizePx`. */
  markScale: number;
  markColor?: string;
  background?: 'square' | 'rounded';
}

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

const IMAGES_BY_PATH: Record<string, BrandImage> = {
  'mobile/assets/icon.png': { sizePx: 1024, markScale: 0.6, background: 'square' },
  'mobile/assets/icon-dark.png': { sizePx: 1024, markScale: 0.6, markColor: COLORS.dark.primary },
  'mobile/assets/android-icon-background.png': { sizePx: 1024, markScale: 0, background: 'square' },
  // A launcher shows the middle two thirds of this layer and may mask it to a circle.
  'mobile/assets/android-icon-foreground.png': { sizePx: 1024, markScale: 0.37 },
  'mobile/assets/notification-icon.png': { sizePx: 96, markScale: 0.875 },
  'mobile/assets/splash-light.png': { sizePx: 1024, markScale: 1, markColor: COLORS.light.primary },
  'mobile/assets/splash-dark.png': { sizePx: 1024, markScale: 1, markColor: COLORS.dark.primary },
  'dev/brand/favicon.png': { sizePx: 96, markScale: 0.7, background: 'rounded' },
};

function buildSvg({
  sizePx,
  markScale,
  markColor = BRAND_ICON_COLORS.mark,
  background,
}: BrandImage): string {
  const marginPx = (sizePx * (1 - markScale)) / 2;
  const pathScale = (sizePx * markScale) / BRAND_MARK_SIZE;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
      <linearGradient id="gradient" x2="0" y2="1">
        <stop offset="0" stop-color="${BRAND_ICON_COLORS.top}" />
        <stop offset="1" stop-color="${BRAND_ICON_COLORS.bottom}" />
      </linearGradient>
      <rect width="100%" height="100%" rx="${background === 'rounded' ? '22%' : '0'}"
        fill="${background ? 'url(#gradient)' : 'none'}" />
      <path d="${BRAND_MARK_PATH}" fill="${markColor}" fill-rule="evenodd"
        transform="translate(${marginPx} ${marginPx}) scale(${pathScale})" />
    </svg>`;
}

for (const [imagePath, image] of Object.entries(IMAGES_BY_PATH)) {
  const png = new Resvg(buildSvg(image)).render().asPng();
  writeFileSync(path.join(REPOSITORY_DIRECTORY, imagePath), png);
  console.log(`Wrote ${imagePath}`);
}
