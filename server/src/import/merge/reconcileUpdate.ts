import type { Ipo } from '@lotbook/core';

import type { IpoFields } from '../IpoFields';
import { normalizeCompanyName } from './companyName';
import { getIdentity } from './findMatches';
import { listOvertakenFields } from './ipoConsistency';

/** Restores the stored ID and name, clears overtaken dates, and describes both for the operator. */
export function reconcileUpdate(
  storedIpo: Ipo,
  mergedIpo: Ipo,
  fields: IpoFields,
): { ipo: Ipo; notes: string[] } {
  const identity = getIdentity(fields);
  // Watchlists hold the ID. Sources spell names differently, so only a match by ID renames.
  const name = identity.id === storedIpo.id ? mergedIpo.name : storedIpo.name;
  const ipo = { ...mergedIpo, id: storedIpo.id, name };
  const notes: string[] = [];

  const hasOtherName = normalizeCompanyName(mergedIpo.name) !== normalizeCompanyName(name);
  if (mergedIpo.id !== ipo.id || hasOtherName) {
    notes.push(`matched ${ipo.id} (${name}), which keeps its ID and name`);
  }
  for (const field of listOvertakenFields(storedIpo, mergedIpo, fields)) {
    notes.push(`the extension of ${ipo.id} cleared ${field}, which was ${String(ipo[field])}`);
    ipo[field] = null;
  }
  const isRescheduled = identity.openDate !== undefined && identity.openDate !== storedIpo.openDate;
  if (isRescheduled && ipo.issueState !== 'ACTIVE' && identity.issueState === undefined) {
    notes.push(`${ipo.id} is still ${ipo.issueState}; import issueState ACTIVE with its new dates`);
  }
  return { ipo, notes };
}
