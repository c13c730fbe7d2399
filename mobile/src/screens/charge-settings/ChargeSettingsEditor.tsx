import {
  chargeSettingsFormSchema,
  convertChargeSettingsToForm,
  DEFAULT_CHARGE_SETTINGS,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/form/FieldRow';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { FormTextField } from '../../components/FormTextField';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormExit } from '../../navigation/useFormExit';
import { useChargeSettingsStore } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';
import { ExampleCharges } from './ExampleCharges';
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
      {SETTING_SECTIONS.map(({ title, description, rows }) => (
        <Section key={title} title={title}>
          <View style={styles.rows}>
            <Text color="textSecondary">{description}</Text>
            {rows.map((fields) => (
              <FieldRow key={fields[0].name}>
                {fields.map((field) => (
                  <FormTextField
                    key={field.name}
                    control={form.control}
                    inputMode="decimal"
                    selectTextOnFocus
                    {...field}
                  />
                ))}
              </FieldRow>
            ))}
          </View>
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

const styles = StyleSheet.create({
  rows: { gap: SPACING.lg },
});
