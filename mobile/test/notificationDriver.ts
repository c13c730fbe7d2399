import { encodeValue } from '../src/storage/envelope';

/** Stores `items` as an earlier launch would have. */
export function seedWatchlist(services, items) {
  services.storage.values.set('watchlist', encodeValue(items));
}

/** Changes the permission as the system settings would. */
export function setPermission(services, permission) {
  services.notifier.system.setState({ permission });
}

/** Returns the ISO instant of each pending notification, by ID. */
export function getPendingTimes(services) {
  const { pending } = services.notifier.system.getState();
  return Object.fromEntries(
    pending.map(({ id, fireAtMs }) => [id, new Date(fireAtMs).toISOString()]),
  );
}

export function listDeliveredTitles(services) {
  return services.notifier.system.getState().delivered.map(({ title }) => title);
}
