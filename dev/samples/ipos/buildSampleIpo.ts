import { getIndiaDate, parseIpo, toIsoTimestamp, type Board, type Ipo } from '@lotbook/core';

import { buildAnchors } from './buildAnchors';
import { buildGmp } from './buildGmp';
import { buildFinancials, buildRatios } from './financials';
import type { IpoSeed } from './ipoSeed';
import { addWeekdays, buildSchedule, getLatestUpdateMs } from './schedule';
import { buildReservation, buildSubscription } from './subscription';

const REGISTRAR_NAMES: Record<Board, string> = {
  MAINBOARD: 'Sandstone Registry Services',
  SME: 'Peepal Share Registry',
};

/** Returns the fields that come from the prospectus. A seed without `accounts` has filed none. */
function buildProspectusFields(seed: IpoSeed, id: string, nowMs: number): Partial<Ipo> {
  const { accounts, terms, board } = seed;
  if (!accounts) return {};
  const groupName = seed.name.slice(0, seed.name.indexOf(' '));
  return {
    ...terms,
    registrarName: REGISTRAR_NAMES[board],
    financials: buildFinancials(accounts, nowMs),
    ratios: buildRatios(accounts, board, terms),
    reservation: terms && buildReservation(terms, seed.demand),
    promoters: [`${groupName} Promoter Holdings Pvt Ltd`, `${groupName} Founders Trust`],
    links: {
      rhp: `https://example.com/prospectus/${id}.pdf`,
      nse: 'https://www.nseindia.com/',
      // An SME issue lists on one exchange.
      bse: board === 'MAINBOARD' ? 'https://www.bseindia.com/' : null,
      registrar: `https://example.com/allotment/${id}`,
    },
  };
}

/** Returns the dates, and the figures that the feed has published by `nowMs`. */
function buildMarketFields(seed: IpoSeed, nowMs: number): Partial<Ipo> {
  const { openOffset, terms, demand, gmpTrend, anchorCount = 0 } = seed;
  if (openOffset === undefined) return {};
  const schedule = buildSchedule(openOffset, nowMs);
  if (!terms) return schedule;

  const updateDate = getIndiaDate(getLatestUpdateMs(nowMs));
  const hasAnchorBook = updateDate >= addWeekdays(schedule.openDate, -1);
  return {
    ...schedule,
    ...(demand && buildSubscription(terms, demand, schedule, nowMs)),
    ...(gmpTrend && buildGmp(gmpTrend, schedule, nowMs)),
    anchors: hasAnchorBook ? buildAnchors(terms, anchorCount) : [],
    issuePrice: !seed.issueState && updateDate >= schedule.allotmentDate ? terms.priceHigh : null,
    listingPrice: updateDate >= schedule.listingDate ? seed.listingPrice : null,
  };
}

export function buildSampleIpo(seed: IpoSeed, nowMs: number): Ipo {
  const id = seed.name.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  // `parseIpo` drops the seed's own keys and fills in every missing field.
  return parseIpo({
    ...seed,
    ...buildProspectusFields(seed, id, nowMs),
    ...buildMarketFields(seed, nowMs),
    id,
    updatedAt: toIsoTimestamp(getLatestUpdateMs(nowMs)),
  });
}
