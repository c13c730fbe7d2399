import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 45_000;

export async function waitUntil(isConditionMet) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (Date.now() > deadlineMs) throw new Error(`Timeout of ${TIMEOUT_MS} ms: ${isConditionMet}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
