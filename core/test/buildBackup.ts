import { DEFAULT_CHARGE_SETTINGS, DEFAULT_PREFS } from '../src';

export function buildBackup(overrides = {}) {
  return {
    exportedAt: '2027-01-13T05:50:00.000Z',
    trades: [],
    dayNotes: [],
    watchlist: [],
    chargeSettings: DEFAULT_CHARGE_SETTINGS,
    prefs: DEFAULT_PREFS,
    ...overrides,
  };
}
