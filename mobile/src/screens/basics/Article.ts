import type { ReactNode } from 'react';

import type { IconName } from '../../components/Icon';
import type { ColorToken } from '../../theme/colors';

interface ExampleRow {
  label: string;
  detail?: string;
  value: string;
  valueColor?: ColorToken;
}

export interface Example {
  premise: string;
  diagram?: ReactNode;
  rows: ExampleRow[];
}

export interface Article {
  icon: IconName;
  title: string;
  /** One line for the list of articles. */
  summary: string;
  introduction: string;
  example: Example;
  passages: { heading: string; text: string }[];
  /** How the rule differs for an SME issue. */
  smeNote?: string;
}
