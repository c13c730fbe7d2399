import type { Board, IsoDate } from '@lotbook/core';

import { getCellErrorMessage } from '../cells/CellError';
import { parseDate } from '../cells/dateCells';
import type { ImportEntry } from '../ImportEntry';
import { isIpoFields, type IpoFields } from '../IpoFields';
import { nseIssueDetailSchema, type NseIssueDetail } from './nseIssueDetailSchema';
import {
  BOARDS_BY_SERIES,
  findExclusionReason,
  isLaterListing,
  parseNseName,
  parseNsePriceBand,
} from './nseRules';
import { readNseSubscription, readNseUpdateTimeMs } from './nseSubscription';

const DATE_IN_TEXT = /\b\d\d?(?:st|nd|rd|th)?[- ][a-z]{3,9}[- ]\d{4}\b/i;

export function isNseIssueDetail(json: unknown): boolean {
  return isIpoFields(json) && ('issueInfo' in json || 'activeCat' in json);
}

function findIssueInfo(detail: NseIssueDetail, titlePattern: RegExp): string | undefined {
  return detail.issueInfo?.dataList?.find(({ title = '' }) => titlePattern.test(title))?.value;
}

/** Until the listing, `metaInfo` is empty and `companyName` holds the symbol. */
function readName({ metaInfo, issueInfo, companyName }: NseIssueDetail): string {
  const firstItem = issueInfo?.dataList?.[0];
  const listHeading = firstItem?.value === undefined ? firstItem?.title : undefined;
  return metaInfo?.companyName ?? issueInfo?.heading ?? listHeading ?? companyName ?? '';
}

function readSeries({ metaInfo }: NseIssueDetail): string | undefined {
  const activeSeries = metaInfo?.activeSeries ?? [];
  return activeSeries.find((series) => BOARDS_BY_SERIES.has(series)) ?? activeSeries[0];
}

function readBoard(detail: NseIssueDetail): Board | undefined {
  // Only an SME issue has a market maker. Its series changes if it later moves to the mainboard.
  if (/market maker/i.test(findIssueInfo(detail, /^Issue Size$/i) ?? '')) return 'SME';
  const series = readSeries(detail);
  if (series !== undefined) return BOARDS_BY_SERIES.get(series);
  // NSE titles the lot differently for each board.
  if (findIssueInfo(detail, /^Lot Size$/i) !== undefined) return 'SME';
  return findIssueInfo(detail, /^Bid Lot$/i) === undefined ? undefined : 'MAINBOARD';
}

function findSkipReason(detail: NseIssueDetail): string | null {
  const exclusionReason = findExclusionReason(readName(detail), readSeries(detail));
  if (exclusionReason !== null) return exclusionReason;
  const securityType = findIssueInfo(detail, /^Security Type$/i) ?? 'Equity';
  if (!/equity/i.test(securityType)) return `not an equity IPO (type "${securityType}")`;
  const offerText = findIssueInfo(detail, /^Issue Size$/i) ?? '';
  if (/\b(?:NCD|debenture|bond|unit)s?\b/i.test(offerText)) return 'not an offer of equity shares';
  if (/^(?:further|follow.on) public/i.test(offerText)) return 'an FPO, not an IPO';
  const hasSymbol = (detail.issueInfo?.symbol ?? detail.metaInfo?.symbol) !== undefined;
  return hasSymbol ? null : 'issueInfo and metaInfo are both empty';
}

/** NSE can follow a date with a remark, such as "(upto 5:00 PM)". */
function parseDateInText(text: string): IsoDate {
  return parseDate(DATE_IN_TEXT.exec(text)?.[0] ?? text);
}

function readDates(detail: NseIssueDetail): IpoFields {
  const periodDates = findIssueInfo(detail, /^Issue Period$/i)
    ?.split(/ to /i)
    .map(parseDateInText);
  const closeDate = periodDates?.at(-1);
  const mandateText = findIssueInfo(detail, /UPI Mandate/i)?.match(DATE_IN_TEXT)?.[0];
  const listingText = detail.metaInfo?.listingDate;
  const listingDate = listingText === undefined ? undefined : parseDate(listingText);
  return {
    openDate: periodDates?.[0],
    closeDate,
    mandateDeadline: mandateText === undefined ? undefined : parseDate(mandateText),
    listingDate: isLaterListing(closeDate, listingDate) ? undefined : listingDate,
  };
}

function readFields(detail: NseIssueDetail): IpoFields {
  const lotText = findIssueInfo(detail, /^(?:Bid Lot|Lot Size)$/i)?.match(/\d[\d,]*/)?.[0];
  const prospectusText = findIssueInfo(detail, /^(?:Red Herring )?Prospectus$/i);
  return {
    ...parseNseName(readName(detail)),
    ...parseNsePriceBand(findIssueInfo(detail, /^Price Range$/i) ?? ''),
    ...readDates(detail),
    symbol: detail.issueInfo?.symbol ?? detail.metaInfo?.symbol,
    board: readBoard(detail),
    sector: detail.metaInfo?.industry,
    registrarName: findIssueInfo(detail, /^Name of the Registrar$/i),
    lotSize: lotText === undefined ? undefined : Number(lotText.replaceAll(',', '')),
    subscription: readNseSubscription(detail),
    links: { rhp: prospectusText?.match(/https:\/\/[^\s"'<>]+/)?.[0] },
  };
}

/** Reads the JSON behind NSE's page for one issue. */
export function readNseIssueDetail(json: unknown, location: string): ImportEntry[] {
  const { data: detail, error: schemaError } = nseIssueDetailSchema.safeParse(json);
  if (schemaError !== undefined) {
    return schemaError.issues.map(({ path, message }) => ({
      kind: 'error',
      location: `${location}, field ${path.join('.')}`,
      message,
    }));
  }
  const skipReason = findSkipReason(detail);
  if (skipReason !== null) return [{ kind: 'skipped', location, message: skipReason }];
  try {
    const asOfMs = readNseUpdateTimeMs(detail);
    return [{ kind: 'record', location, fields: readFields(detail), asOfMs }];
  } catch (error) {
    return [{ kind: 'error', location, message: getCellErrorMessage(error) }];
  }
}
