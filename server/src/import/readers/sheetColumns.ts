import { parseClockTime, parseDate } from '../cells/dateCells';
import {
  parseCount,
  parseCrore,
  parseGmp,
  parseMultiple,
  parsePercent,
  parsePriceBand,
  parseRupees,
} from '../cells/numberCells';
import {
  parseBoard,
  parseIssueState,
  parseLines,
  parseLink,
  parseParagraphs,
  parseSymbol,
  parseText,
} from '../cells/textCells';

interface CellType {
  parseCell: (text: string, header: string) => unknown;
  /** Bracketed units that make the column another quantity, as "GMP (%)" is not GMP in rupees. */
  incompatibleUnits?: RegExp;
}

export interface SheetColumn extends CellType {
  /** The field of `Ipo`, such as `subscription.total`. */
  path: string;
  headerKeys: string[];
}

const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]/g;
const NON_PRICE_UNITS = /%|percent|paise|\bcr|lakh|\blot|\$|usd/i;

const TEXT: CellType = { parseCell: parseText };
const LINES: CellType = { parseCell: parseLines };
const LINK: CellType = { parseCell: parseLink };
const DATE: CellType = { parseCell: parseDate };
const TIME: CellType = { parseCell: parseClockTime };
const PERCENT: CellType = { parseCell: parsePercent };
const RUPEES: CellType = { parseCell: parseRupees, incompatibleUnits: NON_PRICE_UNITS };
const BAND_LOW: CellType = { ...RUPEES, parseCell: (text) => parsePriceBand(text).priceLow };
const BAND_HIGH: CellType = { ...RUPEES, parseCell: (text) => parsePriceBand(text).priceHigh };
const CRORE: CellType = {
  parseCell: parseCrore,
  incompatibleUnits: /%|share|000|thousand|\$|usd/i,
};
const COUNT: CellType = { parseCell: parseCount, incompatibleUnits: /%|₹|\b(?:rs|inr|amount)\b/i };
const MULTIPLE: CellType = {
  parseCell: parseMultiple,
  incompatibleUnits: /%|percent|share|application|₹|\b(?:rs|inr|cr)/i,
};

/** Reduces a header to its letters, digits and `%`, without case or bracketed units. */
export function getHeaderKey(header: string): string {
  return header
    .replace(BRACKETED_TEXT, '')
    .toLowerCase()
    .replace(/[^a-z\d%]/g, '');
}

function defineColumn(path: string, cellType: CellType, ...spellings: string[]): SheetColumn {
  return { ...cellType, path, headerKeys: [path, ...spellings].map(getHeaderKey) };
}

const BAND_HEADER_KEYS = ['Price Band', 'Price Range', 'Band', 'Price'].map(getHeaderKey);

const SHEET_COLUMNS: SheetColumn[] = [
  defineColumn('id', TEXT, 'IPO ID'),
  defineColumn('name', TEXT, 'Company', 'Company Name', 'IPO', 'IPO Name', 'Issuer', 'Issue Name'),
  defineColumn('symbol', { parseCell: parseSymbol }, 'NSE Symbol', 'Ticker'),
  defineColumn('board', { parseCell: parseBoard }, 'Segment', 'IPO Type'),
  defineColumn('issueState', { parseCell: parseIssueState }),
  defineColumn('sector', TEXT, 'Industry'),
  defineColumn('registrarName', TEXT, 'Registrar'),
  { ...BAND_LOW, path: 'priceLow', headerKeys: BAND_HEADER_KEYS },
  { ...BAND_HIGH, path: 'priceHigh', headerKeys: BAND_HEADER_KEYS },
  defineColumn('priceLow', RUPEES, 'Lower Band', 'Floor Price'),
  defineColumn('priceHigh', RUPEES, 'Upper Band', 'Cap Price'),
  defineColumn('issuePrice', RUPEES, 'Final Price'),
  defineColumn('listingPrice', RUPEES),
  defineColumn('lotSize', COUNT, 'Lot', 'Market Lot', 'Bid Lot'),
  defineColumn('minLots', COUNT, 'Minimum Lots'),
  defineColumn('issueSizeCr', CRORE, 'Issue Size', 'IPO Size', 'Size'),
  defineColumn('openDate', DATE, 'Open', 'Opens', 'Opening Date', 'Issue Open Date', 'Start Date'),
  defineColumn(
    'closeDate',
    DATE,
    'Close',
    'Closes',
    'Closing Date',
    'Issue Close Date',
    'End Date',
  ),
  defineColumn('mandateDeadline', DATE, 'UPI Mandate Deadline', 'Mandate Date'),
  defineColumn('allotmentDate', DATE, 'Allotment', 'Basis of Allotment'),
  defineColumn('refundDate', DATE, 'Refund', 'Refunds'),
  defineColumn('creditDate', DATE, 'Credit', 'Share Credit'),
  defineColumn('listingDate', DATE, 'Listing', 'Date of Listing'),
  defineColumn('bidStartTime', TIME),
  defineColumn('bidEndTime', TIME),
  defineColumn('gmp', { ...RUPEES, parseCell: parseGmp }, 'Grey Market Premium'),
  defineColumn('subscription.qib', MULTIPLE, 'QIB'),
  defineColumn('subscription.nii', MULTIPLE, 'NII', 'HNI', 'NII/HNI'),
  defineColumn('subscription.sNii', MULTIPLE, 'sNII', 'sHNI'),
  defineColumn('subscription.bNii', MULTIPLE, 'bNII', 'bHNI'),
  defineColumn('subscription.retail', MULTIPLE, 'Retail', 'RII', 'Retail/RII', 'Individual'),
  defineColumn('subscription.employee', MULTIPLE, 'Employee', 'Employees'),
  defineColumn('subscription.total', MULTIPLE, 'Total', 'Subscription', 'Total Subscription'),
  defineColumn('about', { parseCell: parseParagraphs }),
  defineColumn('strengths', LINES),
  defineColumn('risks', LINES),
  defineColumn('promoters', LINES),
  defineColumn('objects', LINES, 'Objects of the Issue'),
  defineColumn('ratios.roe', PERCENT, 'ROE', 'ROE %'),
  defineColumn('ratios.debtEquity', MULTIPLE, 'Debt/Equity'),
  defineColumn('ratios.peIssue', MULTIPLE, 'peIssue', 'P/E'),
  defineColumn('ratios.marketCapCr', CRORE, 'marketCapCr', 'Market Cap'),
  defineColumn('reservation.qibPct', PERCENT, 'qibPct', 'QIB Quota'),
  defineColumn('reservation.niiPct', PERCENT, 'niiPct', 'NII Quota'),
  defineColumn('reservation.retailPct', PERCENT, 'retailPct', 'Retail Quota'),
  defineColumn('reservation.employeeShares', COUNT, 'Employee Shares'),
  defineColumn('links.rhp', LINK, 'RHP', 'RHP Link', 'Prospectus'),
  defineColumn('links.nse', LINK, 'NSE Link', 'NSE URL'),
  defineColumn('links.bse', LINK, 'BSE Link', 'BSE URL'),
  defineColumn('links.registrar', LINK, 'Registrar Link', 'Registrar URL', 'Allotment Link'),
];

/** Returns the columns that `header` fills: none if it is unknown, and two for a price band. */
export function findSheetColumns(header: string): SheetColumn[] {
  const headerKey = getHeaderKey(header);
  const units = header.match(BRACKETED_TEXT)?.join(' ') ?? '';
  return SHEET_COLUMNS.filter(
    (column) => column.headerKeys.includes(headerKey) && !column.incompatibleUnits?.test(units),
  );
}

export function isDateColumn(column: SheetColumn): boolean {
  return column.parseCell === parseDate;
}
