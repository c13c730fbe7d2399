import {
  createIpoTradeForm,
  listPrefillableFields,
  type Ipo,
  type TradeFormValues,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '../../components/FieldFrame';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../stores/storeHooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { IpoPicker } from './IpoPicker';
import type { TradeForm } from './TradeForm';
import { useLinkedIpo } from './useLinkedIpo';

interface LinkedIpoFieldProps {
  form: TradeForm;
  ipoId: string | null;
  prefill: TradeFormValues | null;
}

export function LinkedIpoField({ form, ipoId, prefill }: LinkedIpoFieldProps): ReactNode {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [previousPrefill, setPreviousPrefill] = useState(prefill);
  const { name = 'An IPO that is no longer tracked' } = useLinkedIpo(ipoId);
  const isLinked = ipoId !== null;

  function linkIpo(ipo: Ipo): void {
    const ipoPrefill = createIpoTradeForm(ipo, today);
    for (const fieldName of listPrefillableFields(form.getValues(), previousPrefill)) {
      form.setValue(fieldName, ipoPrefill[fieldName], { shouldDirty: true });
    }
    form.setValue('ipoId', ipo.id, { shouldDirty: true });
    setPreviousPrefill(ipoPrefill);
    setIsSheetOpen(false);
  }

  return (
    <View>
      <FieldFrame label="Linked IPO" isFocused={isSheetOpen}>
        <Touchable
          aria-label={`Linked IPO, ${isLinked ? name : 'not set'}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        >
          <Icon name="link-outline" size={18} color={isLinked ? 'primary' : 'textMuted'} />
          <Text
            color={isLinked ? 'textPrimary' : 'textMuted'}
            numberOfLines={1}
            style={styles.name}
          >
            {isLinked ? name : 'Choose an IPO'}
          </Text>
          {!isLinked && <Icon name="chevron-down" size={16} color="textMuted" />}
        </Touchable>
        {isLinked && (
          <View style={styles.unlink}>
            <IconButton
              icon="close-outline"
              label="Unlink IPO"
              variant="plain"
              color="textMuted"
              onPress={() => form.setValue('ipoId', null, { shouldDirty: true })}
            />
          </View>
        )}
      </FieldFrame>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Link an IPO"
        subtitle="Fills in the name, lots, issue price and date."
      >
        <IpoPicker selectedIpoId={ipoId} onSelect={linkIpo} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flex: 1 },
  unlink: { marginRight: -SPACING.md },
});
