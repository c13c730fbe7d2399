import { BROKERS, type Broker } from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';

const BROKER_OPTIONS = BROKERS.map((broker) => ({ value: broker, label: broker }));

const DOWNLOAD_STEPS: Record<Broker, string[]> = {
  Zerodha: [
    'Sign in at console.zerodha.com.',
    'Open Reports, then Tradebook.',
    'Pick Equity and up to a year.',
    'Download the CSV.',
  ],
  Dhan: [
    'Sign in at web.dhan.co.',
    'Open Profile, then Statements & Reports.',
    'Choose All Exchange Transactions.',
    'Download the CSV.',
  ],
  Groww: [
    'In Groww, open Profile, then Reports.',
    'Choose Stocks – Order history.',
    'Download it. It is an Excel file.',
    'Open it in Excel or Sheets and save it as CSV.',
  ],
};

export function BrokerGuide(): ReactNode {
  const styles = useStyles();
  const [broker, setBroker] = useState<Broker>('Zerodha');
  return (
    <Section title="Where to find your file">
      <SegmentedControl
        label="Broker"
        options={BROKER_OPTIONS}
        value={broker}
        onChange={setBroker}
      />
      <RowGroup>
        {DOWNLOAD_STEPS[broker].map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="figureCaption" color="primary" isCompact>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  stepNumber: {
    width: SPACING.xl,
    height: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: RADIUS.pill,
  },
  stepText: { flex: 1 },
}));
