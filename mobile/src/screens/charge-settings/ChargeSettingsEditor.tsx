import {
  chargeSettingsFormSchema,
  convertChargeSettingsToForm,
  DEFAULT_CHARGE_SETTINGS,
} from '@lotbook/core';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormExit } from '../../navigation/useFormExit';
import { useChargeSettingsStore } from '../../stores/storeHooks';
import { ExampleCharges } from './ExampleCharges';
import { SettingRow } from './SettingRow';
import { SETTING_SECTIONS } from './settingSections';
import { useSaveChargeSettings } from './useSaveChargeSettings';

const DEFAULT_VALUES = convertChargeSettingsToForm(DEFAULT_CHARGE_SETTINGS);

export function ChargeSettingsEditor(): ReactNode {
  const storedSettings = useChargeSettingsStore((state) => state.value);
  const isCorrupt = useChargeSettingsStore((state) => state.isCorrupt);
  const saveSettings = useSaveChargeSettings();
  const form = useSchemaForm(chargeSettingsFormSchema, convertChargeSettingsToForm(storedSettings));
  const { isDirty, isSubmitting } = form.formState;
  const exitAfterWrite = useFormExit(isDirty);
  const submitForm = form.handleSubmit((settings) => exitAfterWrite(() => saveSettings(settings)));

  return (
    <ScrollContent
      footer={<Button label="Save" isBusy={isSubmitting} onPress={() => void submitForm()} />}
    >
      {isCorrupt && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          message="Your saved settings could not be read, so these are the defaults. Check them and save."
        />
      )}
      <ExampleCharges control={form.control} />
      {SETTING_SECTIONS.map(({ title, fields, footnote }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {fields.map((field) => (
              <SettingRow key={field.name} control={form.control} {...field} />
            ))}
          </RowGroup>
          <Text variant="caption" color="textMuted">
            {footnote}
          </Text>
        </Section>
      ))}
      <Button
        label="Reset to defaults"
        icon="refresh-outline"
        variant="secondary"
        onPress={() => form.reset(DEFAULT_VALUES, { keepDefaultValues: true })}
      />
    </ScrollContent>
  );
}
