import { formatPnl } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSignColor } from '../../theme/colors';
import { TEXT_VARIANTS } from '../../theme/typography';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { Text } from '../Text';

/** The number of display-size characters that fit across a card. */
const MAX_DISPLAY_LENGTH = { regular: 16, narrow: 13 };

export function NetHeadline({ label, netPaise }: { label: string; netPaise: number }): ReactNode {
  const netText = formatPnl(netPaise);
  const maxLength = MAX_DISPLAY_LENGTH[useIsNarrowScreen() ? 'narrow' : 'regular'];

  return (
    <View accessible role="group" aria-label={`${label}, ${netText}`}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text
        variant={netText.length > maxLength ? 'figureLarge' : 'figureDisplay'}
        color={getSignColor(netPaise)}
        numberOfLines={1}
        adjustsFontSizeToFit
        isCompact
        style={styles.figure}
      >
        {netText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // One line height for both sizes keeps the chart still while it is scrubbed.
  figure: { lineHeight: TEXT_VARIANTS.figureDisplay.lineHeight },
});
