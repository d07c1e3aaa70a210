import { saveReminder } from './account/reminderActions';
import { createFakePhone, createSignedInPhone } from '../../test/fakes/fakePhone';
import { createSnapshot } from '../../test/fakes/memoryServer';

function listStoredText(phone) {
  return [...phone.storage.values].flat().join();
}

describe('after signing out with unsynced taps', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSignedInPhone();
    phone.server.snapshots.set('rohan', createSnapshot());
    await phone.setOnline(false);
    await phone.chantSession(57);
    await phone.stores.auth.signOut();
    await phone.setOnline(true);
  });

  it('another user sees and sends none of them', async () => {
    await phone.signIn('rohan');
    expect(phone.data.view.lifetimeTotal).toBe(0);
    expect(phone.server.sentChanges).toEqual([]);
  });

  it('the first user gets them back', async () => {
    await phone.signIn('meera');
    expect(phone.server.snapshots.get('meera').lifetimeTotal).toBe(57);
  });
});

it('refuses to sign out while taps exist only in memory', async () => {
  const phone = await createSignedInPhone();
  phone.storage.setWriteMode('fail');
  await phone.chantSession(5);
  await expect(phone.stores.auth.signOut()).rejects.toThrow();
  expect(phone.data.view.lifetimeTotal).toBe(5);
});

it('keeps unsynced taps when Auth drops the user', async () => {
  const phone = await createSignedInPhone();
  phone.server.faults = ['signed-out'];
  await phone.chantSession(5);
  expect(phone.account).toBeNull();
  await phone.signIn();
  expect(phone.data.view.lifetimeTotal).toBe(5);
});

it('keeps reminders when Auth drops the user', async () => {
  const phone = await createSignedInPhone();
  saveReminder(phone.account, { id: 'morning', time: '05:30', weekdays: [1], enabled: true });
  phone.server.faults = ['signed-out'];
  await phone.launchApp();
  await phone.signIn();
  expect(phone.data.state.reminders).toHaveLength(1);
});

it('erases a fully synced copy when Auth drops the user', async () => {
  const phone = await createSignedInPhone();
  phone.server.faults = ['signed-out'];
  await phone.launchApp();
  expect(listStoredText(phone)).not.toContain('meera');
});

it("erases the user's data from the phone with the account", async () => {
  const phone = await createSignedInPhone();
  await phone.chantSession(5);
  phone.storage.values.set('recovery:accountState:meera:0', 'unreadable');
  await phone.stores.auth.deleteAccount('meera');
  expect(listStoredText(phone)).not.toContain('meera');
});

it('keeps the data on the phone when deletion fails', async () => {
  const phone = await createSignedInPhone();
  phone.server.faults = ['unreachable'];
  await expect(phone.stores.auth.deleteAccount('meera')).rejects.toThrow();
  expect(phone.storage.values.has('accountState:meera')).toBe(true);
});

it('signs a second phone out, recreating nothing, once the account is deleted', async () => {
  const phone = await createSignedInPhone();
  const secondPhone = await createSignedInPhone(phone.server);
  await phone.stores.auth.deleteAccount('meera');
  await secondPhone.chantSession(5);
  expect([secondPhone.account, phone.server.snapshots.size]).toEqual([null, 0]);
});

it('does not treat an unreachable server as a missing profile', async () => {
  const phone = createFakePhone();
  await phone.launchApp();
  phone.server.faults = ['unreachable'];
  await expect(phone.signIn()).rejects.toMatchObject({ reason: 'unreachable' });
});
