import { getOfficialUrl, type Ipo } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { SPACING } from '../../../theme/metrics';
import { useOpenLink } from '../links/useOpenLink';
import { LogTradeButton } from '../LogTradeButton';

export function AllotmentActions({ ipo }: { ipo: Ipo }): ReactNode {
  const openLink = useOpenLink();
  const registrarUrl = getOfficialUrl(ipo, 'registrar');
  return (
    <View style={styles.actions}>
      {registrarUrl !== null && (
        <Button
          label="Check allotment"
          icon="open-outline"
          onPress={() => openLink(registrarUrl)}
          style={styles.action}
        />
      )}
      <LogTradeButton ipoId={ipo.id} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
