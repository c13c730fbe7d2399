import { formatPnl } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSignColor } from '../../theme/colors';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { Text } from '../Text';

/** The number of display-size characters that fit across a card. */
const MAX_DISPLAY_LENGTH = { regular: 16, narrow: 13 };
const DISPLAY_LINE_HEIGHT = 42;

export function NetHeadline({ label, netPaise }: { label: string; netPaise: number }): ReactNode {
  const netText = formatPnl(netPaise);
  const maxLength = MAX_DISPLAY_LENGTH[useIsNarrowScreen() ? 'narrow' : 'regular'];

  return (
    <View accessible role="group" aria-label={`${label}, ${netText}`}>
      <Text variant="caption" color="textMuted" isCompact>
        {label}
      </Text>
      <View style={styles.line}>
        {' '}
        <Text
          variant={netText.length > maxLength ? 'figureLarge' : 'figureDisplay'}
          color={getSignColor(netPaise)}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCompact
        >
          {netText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // One height for both sizes keeps the chart still while it is scrubbed.
  line: { minHeight: DISPLAY_LINE_HEIGHT, justifyContent: 'center' },
});
