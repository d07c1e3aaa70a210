import { addManualEntry, removeManualEntry, saveGoal, takeSankalp } from './practiceActions';
import { createSignedInPhone, flushPromises } from '../../../test/fakes/fakePhone';
import { createMemoryServer } from '../../../test/fakes/memoryServer';

const VOW = { unit: 'names', targetCount: 100, endDate: null };

function removeFirstEntry(phone) {
  removeManualEntry(phone.account, phone.data.view.manualEntries[0]);
}

it('judges a manual entry by the goal of its own date', async () => {
  const goalHistory = [{ goal: { type: 'names', target: 100 }, date: '2027-01-01' }];
  const phone = await createSignedInPhone(createMemoryServer({ goalHistory }));
  saveGoal(phone.account, { type: 'names', target: 5_000 });
  addManualEntry(phone.account, '2027-01-07', 108);
  expect(phone.data.view.tallies['2027-01-07'].goalMet).toBe(true);
});

it('reverses an unsynced manual entry while offline', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  addManualEntry(phone.account, '2027-01-07', 108);
  removeFirstEntry(phone);
  expect(phone.data.view).toMatchObject({
    lifetimeTotal: 0,
    chantDateRanges: [],
    manualEntries: [],
  });
});

it('reverses a manual entry on the server when only its response was lost', async () => {
  const phone = await createSignedInPhone();
  phone.server.faults = ['lost'];
  addManualEntry(phone.account, '2027-01-07', 108);
  await flushPromises();
  removeFirstEntry(phone);
  await flushPromises();
  expect(phone.server.snapshots.get('meera').lifetimeTotal).toBe(0);
});

it('stores the completion date of a vow', async () => {
  const phone = await createSignedInPhone();
  takeSankalp(phone.account, VOW);
  await phone.chantSession(100);
  expect(phone.server.snapshots.get('meera').sankalps).toMatchObject([
    { completedDate: '2027-01-08' },
  ]);
});

it('reopens a vow when the manual entry that completed it is removed', async () => {
  const phone = await createSignedInPhone();
  takeSankalp(phone.account, VOW);
  addManualEntry(phone.account, '2027-01-08', 108);
  removeFirstEntry(phone);
  expect(phone.data.view.sankalps).toMatchObject([{ completedDate: null }]);
});
