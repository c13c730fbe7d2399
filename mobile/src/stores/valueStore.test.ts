import { createTestServices } from '../../test/createTestServices';
import { launchStores } from '../../test/launchStores';

function updatePrefs(stores, changes) {
  return stores.prefs.getState().updateValue((prefs) => ({ ...prefs, ...changes }));
}

it('applies concurrent updates in sequence', async () => {
  const services = createTestServices();
  const stores = await launchStores(services);

  await Promise.all([
    updatePrefs(stores, { theme: 'dark' }),
    updatePrefs(stores, { alertNewIpo: true }),
  ]);

  const { prefs } = await launchStores(services);
  expect(prefs.getState().value).toMatchObject({ theme: 'dark', alertNewIpo: true });
});

it('keeps the value when the write fails', async () => {
  const services = createTestServices();
  const stores = await launchStores(services);
  services.storage.remainingWriteCount = 0;

  await updatePrefs(stores, { theme: 'dark' });

  expect(stores.prefs.getState().value.theme).toBe('system');
});

it('reads the stored value again before the first write after a failed read', async () => {
  const services = createTestServices();
  await updatePrefs(await launchStores(services), { theme: 'dark' });
  services.storage.shouldFailReads = true;
  const stores = await launchStores(services);
  services.storage.shouldFailReads = false;

  await updatePrefs(stores, { alertNewIpo: true });

  expect(stores.prefs.getState().value).toMatchObject({ theme: 'dark', alertNewIpo: true });
});

it('never overwrites a value of a newer schema version', async () => {
  const services = createTestServices();
  services.storage.values.set('prefs', '{"version":2,"value":{}}');

  await updatePrefs(await launchStores(services), { theme: 'dark' });

  expect(services.storage.values.get('prefs')).toBe('{"version":2,"value":{}}');
});

it('copies a corrupt value before replacing it', async () => {
  const services = createTestServices();
  services.storage.values.set('prefs', '{"vers');

  await updatePrefs(await launchStores(services), { theme: 'dark' });

  expect(services.storage.values.get('corrupt/prefs')).toBe('{"vers');
});
