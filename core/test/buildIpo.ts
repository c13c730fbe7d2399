import { parseIpo } from '../src';

/** Builds a mainboard issue that is open from Mon 11 to Wed 13 Jan 2027 and lists on Mon 18 Jan. */
export function buildIpo(overrides = {}) {
  return parseIpo({
    id: 'kaveri-grid-2027',
    name: 'Kaveri Grid Systems',
    board: 'MAINBOARD',
    priceLow: 475,
    priceHigh: 500,
    lotSize: 30,
    issueSizeCr: 1250,
    openDate: '2027-01-11',
    closeDate: '2027-01-13',
    allotmentDate: '2027-01-14',
    listingDate: '2027-01-18',
    ...overrides,
  });
}

/** Builds an issue that has only the required fields. */
export function buildAnnouncedIpo(overrides = {}) {
  return parseIpo({
    id: 'tapti-paper',
    name: 'Tapti Paper Mills',
    board: 'MAINBOARD',
    ...overrides,
  });
}
