import type { ChargeSettings } from '@lotbook/core';

export interface SettingField {
  name: keyof ChargeSettings;
  label: string;
  unit: '₹' | '%';
  hint: string;
}

interface SettingSection {
  title: string;
  fields: SettingField[];
  footnote: string;
}

export const SETTING_SECTIONS: SettingSection[] = [
  {
    title: 'Your broker’s fees',
    fields: [
      { name: 'deliveryBrokeragePct', label: 'Delivery brokerage', unit: '%', hint: 'Per order' },
      {
        name: 'deliveryBrokerageCap',
        label: 'Delivery cap',
        unit: '₹',
        hint: 'Per order, 0 for no cap',
      },
      { name: 'intradayBrokeragePct', label: 'Intraday brokerage', unit: '%', hint: 'Per order' },
      {
        name: 'intradayBrokerageCap',
        label: 'Intraday cap',
        unit: '₹',
        hint: 'Per order, 0 for no cap',
      },
      { name: 'dpCharge', label: 'DP charge', unit: '₹', hint: 'Per stock, per sell day' },
    ],
    footnote:
      'Before GST. They fill in the brokerage of new and imported trades. For a flat fee, use 100% with the fee as the cap.',
  },
  {
    title: 'Taxes and levies',
    fields: [
      { name: 'sttDeliveryPct', label: 'Delivery STT', unit: '%', hint: 'On buy and sell' },
      { name: 'sttIntradaySellPct', label: 'Intraday STT', unit: '%', hint: 'On sell' },
      { name: 'stampDeliveryPct', label: 'Delivery stamp duty', unit: '%', hint: 'On buy' },
      { name: 'stampIntradayPct', label: 'Intraday stamp duty', unit: '%', hint: 'On buy' },
      { name: 'exchangePct', label: 'Exchange charges', unit: '%', hint: 'On buy and sell' },
      { name: 'sebiPerCr', label: 'SEBI fee', unit: '₹', hint: 'Per crore traded' },
      { name: 'gstPct', label: 'GST', unit: '%', hint: 'On brokerage and fees' },
    ],
    footnote:
      'Rates are for cash equity. A closed trade keeps its own rates unless you apply the new ones when you save.',
  },
];
