import type { ReactNode } from 'react';

import type { ColorToken } from '../../theme/colors';
import { StatRow } from '../Stat';
import { Text } from '../Text';

interface FigureRowProps {
  label: string;
  value: string;
  color?: ColorToken;
}

/** A label with its figure at the other end of the line. */
export function FigureRow({ label, value, color }: FigureRowProps): ReactNode {
  return (
    <StatRow>
      <Text color="textSecondary">{label}</Text>
      <Text variant="figure" color={color}>
        {value}
      </Text>
    </StatRow>
  );
}
