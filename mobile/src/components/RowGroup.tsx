import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardRow } from './CardRow';

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}
