import type { ThemePreference } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { SelectionOption } from '../../components/SelectionProps';
import { usePrefsStore } from '../../stores/storeHooks';

const THEME_OPTIONS: SelectionOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeSection(): ReactNode {
  const theme = usePrefsStore((state) => state.value.theme);
  const updatePrefs = usePrefsStore((state) => state.updateValue);

  function saveTheme(selectedTheme: ThemePreference): void {
    void updatePrefs((prefs) => ({ ...prefs, theme: selectedTheme }));
  }

  return (
    <Section title="Theme">
      <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={saveTheme} />
    </Section>
  );
}
