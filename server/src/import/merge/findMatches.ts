import { countDaysBetween, type Ipo } from '@lotbook/core';
import { z } from 'zod';

import type { IpoFields } from '../IpoFields';
import type { IpoIndex } from './IpoIndex';

const MAX_OPEN_DATE_GAP_DAY_COUNT = 30;

// An invalid value counts as absent here. Validation of the merged record reports it.
const optionalText = z.string().trim().min(1).optional().catch(undefined);
const optionalDate = z.iso.date().optional().catch(undefined);
const identitySchema = z.object({
  id: optionalText,
  symbol: optionalText,
  name: optionalText,
  issueState: optionalText,
  openDate: optionalDate,
  listingDate: optionalDate,
});

/** The fields of a record by which it is matched, or from which a new ID is built. */
export type Identity = z.output<typeof identitySchema>;

export function getIdentity(fields: IpoFields): Identity {
  return identitySchema.parse(fields);
}

/** Symbols are reused and companies try twice, so a distant open date means another issue. */
function isSameAttempt({ openDate }: Identity, ipo: Ipo): boolean {
  if (openDate === undefined || ipo.openDate === null) return true;
  return Math.abs(countDaysBetween(openDate, ipo.openDate)) <= MAX_OPEN_DATE_GAP_DAY_COUNT;
}

/**
 * Returns the issues that match by the strongest rule that matches any; more than one is ambiguous.
 * `fileIds` holds the IDs in the record's own file, where two different IDs are two issues.
 */
export function findMatches(
  identity: Identity,
  index: IpoIndex,
  fileIds: ReadonlySet<string>,
): Ipo[] {
  const { id, symbol, name, issueState } = identity;
  const idMatch = id === undefined ? undefined : index.findById(id);
  if (idMatch !== undefined) return [idMatch];

  const isCandidate = (ipo: Ipo): boolean => id === undefined || !fileIds.has(ipo.id);
  const sameSymbolIpos = symbol === undefined ? [] : index.listBySymbol(symbol).filter(isCandidate);
  const sameNameIpos = name === undefined ? [] : index.listByName(name).filter(isCandidate);
  const symbolMatches = sameSymbolIpos.filter((ipo) => isSameAttempt(identity, ipo));
  const nameMatches = sameNameIpos.filter((ipo) => isSameAttempt(identity, ipo));
  const matchesByRule = [
    symbolMatches.filter((ipo) => nameMatches.includes(ipo)),
    symbolMatches,
    nameMatches,
    sameNameIpos.filter((ipo) => ipo.issueState === 'POSTPONED'),
    sameNameIpos.filter((ipo) => ipo.issueState === 'ACTIVE' && issueState === 'POSTPONED'),
  ];
  return matchesByRule.find((matches) => matches.length > 0) ?? [];
}
