import { buildIpo } from '@lotbook/core/test/buildIpo';

import { renderApp, runAction } from './appDriver';
import { createTestServices } from './createTestServices';

/** Opens Detail by a notification tap, which reaches an issue in any tab or in none. */
export async function openIpoDetail(services, ipoId) {
  await runAction(() => services.notifier.tapNotification(`${ipoId}:open`));
}

/** Launches the app with a feed of one issue, opens its Detail, and returns the fakes. */
export async function renderIpoDetail(ipo = buildIpo(), serviceOptions = {}) {
  const services = await renderApp(createTestServices({ ipos: [ipo], ...serviceOptions }));
  await openIpoDetail(services, ipo.id);
  return services;
}
