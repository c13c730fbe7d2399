import type { IconName } from '../../components/Icon';
import licenses from './licenses.json';

export interface BundledFont {
  icon: IconName;
  name: string;
  copyright: string;
  license: { name: string; paragraphs: string[] };
}

/** Both licences require their full text and the copyright notice to ship with the font. */
export const BUNDLED_FONTS: BundledFont[] = [
  {
    icon: 'text-outline',
    name: 'Inter',
    copyright: 'Copyright 2020 The Inter Project Authors (https://github.com/rsms/inter)',
    license: licenses.ofl,
  },
  {
    icon: 'code-outline',
    name: 'Geist Mono',
    copyright:
      'Copyright 2024 The Geist Project Authors (https://github.com/vercel/geist-font.git)',
    license: licenses.ofl,
  },
  {
    icon: 'shapes-outline',
    name: 'Ionicons',
    copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
    license: licenses.mit,
  },
];
