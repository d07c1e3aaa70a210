import { readStoredAccount } from './account/accountStorage';
import { createFakePhone } from '../../test/fakes/fakePhone';
import storedValues from '../../test/fixtures/phoneVersion1.json';

describe('data stored at schemaVersion 1', () => {
  let phone;

  beforeEach(() => {
    phone = createFakePhone();
    phone.isOnline = false;
    for (const [key, value] of Object.entries(storedValues)) {
      phone.storage.values.set(key, JSON.stringify(value));
    }
  });

  it('yields every field of the account', async () => {
    expect(await readStoredAccount(phone.storage, 'meera')).toEqual({
      state: storedValues['accountState:meera'],
      activeSession: storedValues['activeSession:meera'],
      groupCache: storedValues['groupCache:meera'],
    });
  });

  it('yields every device setting', async () => {
    await phone.launchApp();
    expect(phone.stores.device.getState()).toEqual(storedValues.deviceState);
  });

  it('shows the snapshot, the outbox and the interrupted session', async () => {
    await phone.launchApp();
    expect(phone.data.view.lifetimeTotal).toBe(1_324 + 50 - 108 + 7);
  });
});

it('overwrites nothing when storage cannot be read at launch', async () => {
  const phone = createFakePhone();
  phone.storage.isReadable = false;
  await expect(phone.launchApp()).rejects.toThrow();
  expect(phone.storage.writes).toEqual([]);
});
