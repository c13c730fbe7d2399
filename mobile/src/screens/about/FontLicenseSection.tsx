import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { BUNDLED_FONTS, type BundledFont } from './bundledFonts';

function FontLicenseRow({ font }: { font: BundledFont }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, name, copyright, license } = font;
  return (
    <>
      <LinkRow
        icon={icon}
        title={name}
        subtitle={license.name}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={name}
        subtitle={license.name}
      >
        <Text variant="bodyMedium">{copyright}</Text>
        {license.paragraphs.map((paragraph) => (
          <Text key={paragraph} color="textSecondary">
            {paragraph}
          </Text>
        ))}
        <Button label="Done" variant="secondary" onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}

export function FontLicenseSection(): ReactNode {
  return (
    <Section title="Font licences">
      <RowGroup>
        {BUNDLED_FONTS.map((font) => (
          <FontLicenseRow key={font.name} font={font} />
        ))}
      </RowGroup>
    </Section>
  );
}
