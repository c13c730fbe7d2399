export function buildDayNote(overrides = {}) {
  return {
    date: '2027-01-12',
    text: 'No setup, stayed out.',
    updatedAt: '2027-01-12T10:00:00.000Z',
    ...overrides,
  };
}
