import { getIpoStatus, toIsoTimestamp, type Ipo } from '@lotbook/core';

import { getUpdateStartMs } from '../../updateSchedule';
import { isIpoFields, type IpoFields } from '../IpoFields';
import { hasLaterSubscription, recordGmp, recordSubscriptionTotal } from './figureHistory';
import { isJsonEqual } from './isJsonEqual';
import { hasValue } from './mergeFields';

interface Update {
  storedIpo: Ipo | null;
  mergedIpo: Ipo;
  fields: IpoFields;
  asOfMs: number;
}

function getTotal({ subscription }: IpoFields): unknown {
  return isIpoFields(subscription) ? subscription.total : undefined;
}

/** A record that has its own `gmpHistory` or `subscriptionDays`, as an export does, gets no entry. */
function recordFigures({ storedIpo, mergedIpo, fields, asOfMs }: Update): Ipo {
  let ipo = mergedIpo;
  if (typeof fields.gmp === 'number' && fields.gmpHistory === undefined) {
    ipo = recordGmp(ipo, fields.gmp, asOfMs);
  }
  const total = getTotal(fields);
  if (typeof total === 'number' && fields.subscriptionDays === undefined) {
    ipo = recordSubscriptionTotal(ipo, total, asOfMs);
    if (storedIpo !== null && hasLaterSubscription(ipo, asOfMs)) {
      ipo = { ...ipo, subscription: storedIpo.subscription };
    }
  }
  return ipo;
}

/** Returns the merged issue with its history entries and `updatedAt` for `asOfMs`. */
export function applyTimestamps(update: Update): Ipo {
  const { storedIpo, fields, asOfMs } = update;
  const ipo = recordFigures(update);
  const updatedAtMs = ipo.updatedAt === null ? -Infinity : Date.parse(ipo.updatedAt);
  if (hasValue(fields.updatedAt) || updatedAtMs >= asOfMs) return ipo;

  // An unchanged total still counts as the scheduled update, or `check` would report it as missed.
  const isScheduledUpdate =
    typeof getTotal(fields) === 'number' &&
    getIpoStatus(ipo, asOfMs) === 'ONGOING' &&
    updatedAtMs < getUpdateStartMs(asOfMs);
  const isUpdated = isScheduledUpdate || !isJsonEqual(storedIpo, ipo);
  return isUpdated ? { ...ipo, updatedAt: toIsoTimestamp(asOfMs) } : ipo;
}
