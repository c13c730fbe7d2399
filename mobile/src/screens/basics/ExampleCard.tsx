import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import type { Example } from './Article';

export function ExampleCard({ example }: { example: Example }): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="overline" color="primary">
          Example
        </Text>
        <Text variant="bodyMedium">{example.premise}</Text>
      </View>
      {example.diagram}
      {example.rows.map(({ label, detail, value, valueColor }) => (
        <Fragment key={label}>
          <Divider />
          <View accessible style={styles.row}>
            <View style={styles.labels}>
              <Text>{label}</Text>
              {detail !== undefined && (
                <Text variant="caption" color="textMuted">
                  {detail}
                </Text>
              )}
            </View>
            <Text variant="figure" color={valueColor} align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  value: { maxWidth: '50%' },
});
