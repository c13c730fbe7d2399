import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyCard } from '../../../components/EmptyCard';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { DetailProps } from '../DetailProps';
import { BulletList } from './BulletList';

const COLLAPSED_LINE_COUNT = 3;
/** A longer profile exceeds `COLLAPSED_LINE_COUNT` on the widest phone. */
const MAX_UNCOLLAPSED_LENGTH = 200;

function CompanyProfile({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <Text color="textSecondary">{text}</Text>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text color="textSecondary" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {text}
      </Text>
      <Text variant="bodyStrong" color="primary">
        {isExpanded ? 'Read less' : 'Read more'}
      </Text>
    </Touchable>
  );
}

export function AboutSection({ ipo, status }: DetailProps): ReactNode {
  const { about, sector, strengths, risks } = ipo;
  const hasContent = about !== '' || sector !== null || strengths.length > 0 || risks.length > 0;
  return (
    <Section title="About">
      {hasContent ? (
        <Card>
          {sector !== null && (
            <View>
              <Text variant="caption" color="textMuted">
                Sector
              </Text>
              <Text variant="bodyMedium">{sector}</Text>
            </View>
          )}
          {about !== '' && <CompanyProfile text={about} />}
          <BulletList
            title="Strengths"
            items={strengths}
            icon="checkmark-circle-outline"
            iconColor="positive"
          />
          <BulletList title="Risks" items={risks} icon="alert-circle-outline" iconColor="warning" />
        </Card>
      ) : (
        <EmptyCard
          icon="business-outline"
          title={status === 'UPCOMING' ? 'Awaiting the company profile' : 'No company profile'}
          hint="The prospectus describes the business, its strengths and its risks."
        />
      )}
    </Section>
  );
}
