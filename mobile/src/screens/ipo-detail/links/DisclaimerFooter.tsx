import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { SPACING } from '../../../theme/metrics';

export function DisclaimerFooter(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textMuted" align="center">
        Information only, not investment advice. Lotbook is not a broker and cannot be used to
        apply. Data may be delayed. Lotbook has no affiliation with any regulator, exchange, company
        or registrar.
      </Text>
      <Button
        label="Read the disclaimer"
        variant="plain"
        onPress={() => navigation.navigate('Disclaimer')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', padding: SPACING.sm, paddingTop: SPACING.xxl },
});
