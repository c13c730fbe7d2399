import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import packageJson from '../../../package.json';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { AppIcon } from './AppIcon';
import { FontLicenseSection } from './FontLicenseSection';
import { PrivacySection } from './PrivacySection';

export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="About Lotbook" />
      <ScrollContent>
        <View style={styles.identity}>
          <AppIcon />
          <View>
            <Text variant="display" align="center">
              Lotbook
            </Text>
            <Text color="textSecondary" align="center">
              Indian IPOs and a private trading journal
            </Text>
          </View>
          <Tag label={`Version ${packageJson.version}`} />
        </View>
        <PrivacySection />
        <FontLicenseSection />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
});
