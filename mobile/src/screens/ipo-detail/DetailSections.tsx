import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsGmpIncluded } from '../../stores/storeHooks';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { CompanySections } from './company/CompanySections';
import { GmpSection } from './demand/GmpSection';
import { SubscriptionSection } from './demand/SubscriptionSection';
import type { DetailProps } from './DetailProps';
import { DisclaimerFooter } from './links/DisclaimerFooter';
import { LinksSection } from './links/LinksSection';
import { LotsSections } from './lots/LotsSections';
import { ScheduleSection } from './schedule/ScheduleSection';
import { SECTION_NAMES, type SectionName } from './useSectionScroll';

interface DetailSectionsProps extends DetailProps {
  onSectionResize: (section: SectionName, height: number) => void;
}

/** Everything below the section bar. Memoised, so that scrolling re-renders none of it. */
export const DetailSections = memo(function DetailSections({
  ipo,
  status,
  onSectionResize,
}: DetailSectionsProps): ReactNode {
  const isGmpIncluded = useIsGmpIncluded();
  const contents: Record<SectionName, ReactNode> = {
    Schedule: <ScheduleSection ipo={ipo} status={status} />,
    Demand: (
      <>
        <SubscriptionSection ipo={ipo} status={status} />
        {isGmpIncluded && <GmpSection ipo={ipo} />}
      </>
    ),
    Company: <CompanySections ipo={ipo} status={status} />,
    Lots: <LotsSections ipo={ipo} status={status} />,
    Links: <LinksSection ipo={ipo} />,
  };

  return (
    <View style={styles.page}>
      {SECTION_NAMES.map((section) => (
        <View
          key={section}
          onLayout={(event) => onSectionResize(section, event.nativeEvent.layout.height)}
          style={styles.section}
        >
          {contents[section]}
        </View>
      ))}
      <DisclaimerFooter />
    </View>
  );
});

const styles = StyleSheet.create({
  page: { paddingHorizontal: SCREEN_PADDING },
  section: { gap: SPACING.xl, paddingTop: SPACING.xl },
});
