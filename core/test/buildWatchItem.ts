export const ALL_REMINDERS = {
  remindOpen: true,
  remindClose: true,
  remindAllot: true,
  remindListEve: true,
};

/** Builds the watch item of `buildIpo()`, with every reminder off. */
export function buildWatchItem(overrides = {}) {
  return {
    ipoId: 'kaveri-grid-2027',
    name: 'Kaveri Grid Systems',
    addedAt: '2027-01-05T04:30:00.000Z',
    updatedAt: '2027-01-05T04:30:00.000Z',
    remindOpen: false,
    remindClose: false,
    remindAllot: false,
    remindListEve: false,
    ...overrides,
  };
}
