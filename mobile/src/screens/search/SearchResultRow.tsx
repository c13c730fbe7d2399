import { BOARD_LABELS, formatIpoStage, getIpoStatus, type IpoSearchResult } from '@lotbook/core';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Monogram } from '../../components/ipo/Monogram';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { useNowMs, useToday } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';

interface SearchResultRowProps {
  result: IpoSearchResult;
  /** Called before either action navigates. */
  onOpen: () => void;
}

function HighlightedMatch({
  result,
  variant,
}: {
  result: IpoSearchResult;
  variant: TextVariant;
}): ReactNode {
  const { ipo, matchedField, startIndex, endIndex } = result;
  const text = ipo[matchedField] ?? '';
  return (
    <>
      {text.slice(0, startIndex)}
      <Text variant={variant} color="primary">
        {text.slice(startIndex, endIndex)}
      </Text>
      {text.slice(endIndex)}
    </>
  );
}

export function SearchResultRow({ result, onOpen }: SearchResultRowProps): ReactNode {
  const { ipo, matchedField } = result;
  const navigation = useAppNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const status = getIpoStatus(ipo, useNowMs());
  const stage = formatIpoStage(ipo, status, useToday());

  function openScreen(screenName: 'IpoDetail' | 'TradeEditor'): void {
    onOpen();
    Keyboard.dismiss();
    navigation.navigate(screenName, { ipoId: ipo.id });
  }

  return (
    <View style={hasLargeText ? styles.stackedRow : styles.row}>
      <Touchable onPress={() => openScreen('IpoDetail')} style={styles.summary}>
        {!isNarrowScreen && <Monogram name={ipo.name} />}
        <View style={styles.titles}>
          <Text variant="bodyStrong">
            {matchedField === 'name' ? (
              <HighlightedMatch result={result} variant="bodyStrong" />
            ) : (
              ipo.name
            )}
          </Text>
          <Text variant="caption" color="textMuted">
            {matchedField === 'symbol' && (
              <>
                <HighlightedMatch result={result} variant="captionStrong" />
                {' · '}
              </>
            )}
            {BOARD_LABELS[ipo.board]} · {stage}
          </Text>
        </View>
      </Touchable>
      <Chip
        label="Log trade"
        accessibilityLabel={`Log trade for ${ipo.name}`}
        onPress={() => openScreen('TradeEditor')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedRow: { alignItems: 'flex-start', paddingBottom: SPACING.md },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
});
