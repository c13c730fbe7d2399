import { getIpoStatus, type Ipo } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FeedRefreshControl } from '../../components/ipo/FeedRefreshControl';
import { OfflineBanner } from '../../components/ipo/OfflineBanner';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useBottomInset } from '../../components/useBottomInset';
import { useNowMs } from '../../stores/storeHooks';
import { DetailHeader } from './DetailHeader';
import { DetailSections } from './DetailSections';
import { IpoSummary } from './summary/IpoSummary';
import { SECTION_NAMES, useSectionScroll } from './useSectionScroll';

const SECTION_OPTIONS = SECTION_NAMES.map((name) => ({ value: name, label: name }));
const STICKY_CHILD_INDICES = [1];
/** Keeps the calculator's result, which is below its lot field, above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

export function IpoDetail({ ipo }: { ipo: Ipo }): ReactNode {
  const status = getIpoStatus(ipo, useNowMs());
  const bottomInset = useBottomInset();
  const { scrollViewRef, activeSection, isNameHidden, recordHeight, scrollToSection, trackScroll } =
    useSectionScroll();

  return (
    <>
      <DetailHeader ipo={ipo} hasTitle={isNameHidden} />
      <OfflineBanner />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={trackScroll}
        refreshControl={<FeedRefreshControl />}
        stickyHeaderIndices={STICKY_CHILD_INDICES}
        style={styles.scrollView}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      >
        <View onLayout={(event) => recordHeight('Summary', event.nativeEvent.layout.height)}>
          <IpoSummary ipo={ipo} status={status} />
        </View>
        <UnderlineTabs
          label="Sections"
          options={SECTION_OPTIONS}
          value={activeSection}
          onChange={scrollToSection}
        />
        <DetailSections ipo={ipo} status={status} onSectionResize={recordHeight} />
      </KeyboardAwareScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
});
