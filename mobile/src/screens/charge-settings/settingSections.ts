import type { ChargeSettings } from '@lotbook/core';

interface SettingField {
  name: keyof ChargeSettings;
  label: string;
  prefix?: '₹';
  suffix?: '%';
  hint: string;
}

interface SettingSection {
  title: string;
  description: string;
  rows: [SettingField, ...SettingField[]][];
}

export const SETTING_SECTIONS: SettingSection[] = [
  {
    title: 'Your broker’s fees',
    description: 'Before GST. They fill in the brokerage of new and imported trades.',
    rows: [
      [
        {
          name: 'deliveryBrokeragePct',
          label: 'Delivery brokerage',
          suffix: '%',
          hint: 'Per order',
        },
        { name: 'deliveryBrokerageCap', label: 'Delivery cap', prefix: '₹', hint: '0 for no cap' },
      ],
      [
        {
          name: 'intradayBrokeragePct',
          label: 'Intraday brokerage',
          suffix: '%',
          hint: 'Per order',
        },
        { name: 'intradayBrokerageCap', label: 'Intraday cap', prefix: '₹', hint: '0 for no cap' },
      ],
      [
        {
          name: 'dpCharge',
          label: 'DP charge',
          prefix: '₹',
          hint: 'Per stock, on each day you sell from holdings',
        },
      ],
    ],
  },
  {
    title: 'Taxes and levies',
    description: 'For cash equity. A trade keeps the rates it was closed with.',
    rows: [
      [
        { name: 'sttDeliveryPct', label: 'Delivery STT', suffix: '%', hint: 'On buy and sell' },
        { name: 'sttIntradaySellPct', label: 'Intraday STT', suffix: '%', hint: 'On sell' },
      ],
      [
        { name: 'stampDeliveryPct', label: 'Delivery stamp duty', suffix: '%', hint: 'On buy' },
        { name: 'stampIntradayPct', label: 'Intraday stamp duty', suffix: '%', hint: 'On buy' },
      ],
      [
        { name: 'exchangePct', label: 'Exchange charges', suffix: '%', hint: 'On buy and sell' },
        { name: 'sebiPerCr', label: 'SEBI fee', prefix: '₹', hint: 'Per crore traded' },
      ],
      [
        {
          name: 'gstPct',
          label: 'GST',
          suffix: '%',
          hint: 'On brokerage, exchange charges and SEBI fee',
        },
      ],
    ],
  },
];
