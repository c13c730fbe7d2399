import { getCellErrorMessage } from '../cells/CellError';
import { isScheduleMonthFirst, parseDate } from '../cells/dateCells';
import type { PriceBand } from '../cells/numberCells';
import { isUnknownValue } from '../cells/textCells';
import type { ImportEntry, ImportNotice } from '../ImportEntry';
import type { Table } from './findTable';
import {
  BOARDS_BY_SERIES,
  findExclusionReason,
  isLaterListing,
  parseNseName,
  parseNsePriceBand,
} from './nseRules';
import { getHeaderKey } from './sheetColumns';

const HEADERS = [
  'COMPANY NAME',
  'SECURITY TYPE',
  'ISSUE PRICE',
  'Symbol',
  'ISSUE START DATE',
  'ISSUE END DATE',
  'PRICE RANGE',
  'DATE OF LISTING',
] as const;
const BOND_FACE_VALUE_RUPEES = 1000;

type Header = (typeof HEADERS)[number];

function findColumnIndex(table: Table, header: Header): number {
  return table.header.cells.map(getHeaderKey).indexOf(getHeaderKey(header));
}

export function isNsePastIssues(table: Table): boolean {
  return (
    findColumnIndex(table, 'SECURITY TYPE') >= 0 && findColumnIndex(table, 'ISSUE START DATE') >= 0
  );
}

/** Returns undefined unless `text` is a single price inside `band`. */
function parseIssuePrice(text: string, band: PriceBand | undefined): number | undefined {
  const price = Number(text.replace(/^rs\.?|,/gi, ''));
  return band !== undefined && price >= band.priceLow && price <= band.priceHigh
    ? price
    : undefined;
}

function buildSkipNotice(location: string, message: string): ImportNotice {
  return { kind: 'skipped', location, message };
}

function readRow(location: string, getCell: (header: Header) => string): ImportEntry {
  const series = getCell('SECURITY TYPE').toUpperCase();
  const exclusionReason = findExclusionReason(getCell('COMPANY NAME'), series);
  if (exclusionReason !== null) return buildSkipNotice(location, exclusionReason);

  const board = BOARDS_BY_SERIES.get(series);
  const band = parseNsePriceBand(getCell('PRICE RANGE'));
  const isAtBondFaceValue =
    band?.priceLow === BOND_FACE_VALUE_RUPEES && band.priceHigh === BOND_FACE_VALUE_RUPEES;
  if (board === 'MAINBOARD' && isAtBondFaceValue) {
    return buildSkipNotice(location, 'a mainboard row at a flat ₹1,000 is a bond');
  }

  if (isScheduleMonthFirst([getCell('ISSUE START DATE'), getCell('ISSUE END DATE')])) {
    return buildSkipNotice(location, 'the dates are month-first');
  }
  const openDate = parseDate(getCell('ISSUE START DATE'));
  const closeDate = parseDate(getCell('ISSUE END DATE'));
  const listingText = getCell('DATE OF LISTING');
  const listingDate = listingText === '' ? undefined : parseDate(listingText);
  if (listingDate !== undefined && listingDate < openDate) {
    return buildSkipNotice(location, `listed on ${listingDate}, before it opened on ${openDate}`);
  }

  const listingFields = {
    listingDate,
    symbol: getCell('Symbol'),
    issuePrice: parseIssuePrice(getCell('ISSUE PRICE'), band),
  };
  const fields = {
    ...parseNseName(getCell('COMPANY NAME')),
    ...band,
    ...(isLaterListing(closeDate, listingDate) ? {} : listingFields),
    board,
    openDate,
    closeDate,
  };
  return { kind: 'record', location, fields, isFillOnly: true };
}

/** Reads NSE's Past Issues download. The operator cannot correct it, so a bad row is skipped. */
export function readNsePastIssues(table: Table): ImportEntry[] {
  const columnIndexes = new Map(HEADERS.map((header) => [header, findColumnIndex(table, header)]));
  const missingHeaders = HEADERS.filter((header) => columnIndexes.get(header) === -1);
  if (missingHeaders.length > 0) {
    const message = `columns of NSE's Past Issues are missing: ${missingHeaders.join(', ')}`;
    return [{ kind: 'error', location: table.header.location, message }];
  }

  return table.rows.map((row) => {
    function getCell(header: Header): string {
      const text = row.cells[columnIndexes.get(header) ?? -1] ?? '';
      return isUnknownValue(text) ? '' : text.replace(/\s+/g, ' ');
    }

    const location = `${row.location} (${getCell('COMPANY NAME')})`;
    if (row.cells.length !== table.header.cells.length) {
      return buildSkipNotice(location, 'the row and the header differ in their number of cells');
    }
    try {
      return readRow(location, getCell);
    } catch (error) {
      return buildSkipNotice(location, getCellErrorMessage(error));
    }
  });
}
