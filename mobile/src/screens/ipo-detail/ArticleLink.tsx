import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation, type ArticleId } from '../../navigation/routes';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';

const ICON_SIZE = 16;
const TOPICS: Record<ArticleId, string> = {
  priceBands: 'Price bands',
  lots: 'Lot sizes',
  investorCategories: 'Categories',
  upiMandate: 'UPI mandates',
  allotment: 'Allotment rules',
  refunds: 'Refund rules',
  listingDay: 'Listing day',
  gmp: 'About GMP',
};

/** A section's link to its IPO basics article. */
export function ArticleLink({ articleId }: { articleId: ArticleId }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={`IPO basics: ${TOPICS[articleId]}`}
      onPress={() => navigation.navigate('Article', { articleId })}
      style={styles.link}
    >
      <Text variant="caption" color="primary" isCompact>
        {TOPICS[articleId]}
      </Text>
      <Icon name="help-circle-outline" size={ICON_SIZE} color="primary" />
    </Touchable>
  );
}

// The touch target extends into the gaps above and below, so the title row keeps its height.
const TOP_EXTENSION = TOUCH_TARGET_SIZE - ICON_SIZE - SPACING.sm;
const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -TOP_EXTENSION,
    paddingTop: TOP_EXTENSION,
    marginBottom: -SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
