import { createSignedInPhone, flushPromises } from '../../../test/fakes/fakePhone';
import { createMemoryServer } from '../../../test/fakes/memoryServer';

let server;
let phone;

beforeEach(async () => {
  server = createMemoryServer();
  phone = await createSignedInPhone(server);
});

function getServerTotal() {
  return server.snapshots.get('meera').lifetimeTotal;
}

async function submitName(value) {
  phone.account.submitChange({ kind: 'displayName', value });
  await flushPromises();
}

it('sends offline sessions in order on reconnect', async () => {
  await phone.setOnline(false);
  await phone.chantSession(1);
  await phone.chantSession(2);
  await phone.setOnline(true);
  expect(server.sentChanges.map(({ session }) => session.count)).toEqual([1, 2]);
});

it('has one request in flight at a time', async () => {
  server.faults = ['slow'];
  await phone.chantSession(1);
  await phone.chantSession(2);
  expect(server.sentChanges).toHaveLength(1);
});

it('never shows a session twice when its response is lost', async () => {
  const displayedTotals = new Set();
  phone.account.store.subscribe(({ view }) => displayedTotals.add(view.lifetimeTotal));
  server.faults = ['lost'];
  await phone.chantSession(50);
  await phone.account.worker.refreshSnapshot();
  expect([...displayedTotals, getServerTotal()]).toEqual([0, 50, 50]);
});

it('doubles the retry delay up to five minutes', async () => {
  server.faults = Array(20).fill('unreachable');
  await phone.chantSession(1);
  const delaysInSeconds = [2, 4, 8, 16, 32, 64, 128, 256, 300, 300];
  for (const [index, delay] of delaysInSeconds.entries()) {
    await jest.advanceTimersByTimeAsync(delay * 1_000 - 1);
    expect(server.sentChanges).toHaveLength(index + 1);
    await jest.advanceTimersByTimeAsync(1);
  }
});

it('sends nothing while the account state is unsaved', async () => {
  phone.storage.setWriteMode('fail');
  await phone.chantSession(5);
  expect(server.sentChanges).toEqual([]);
});

it("stores a response's totals and the removal of its change in one write", async () => {
  phone.storage.writes.length = 0;
  await phone.chantSession(5);
  const states = phone.storage.writes
    .filter(({ key }) => key === 'accountState:meera')
    .map(({ value }) => JSON.parse(value));
  expect(states.map(({ snapshot, outbox }) => [snapshot.lifetimeTotal, outbox.length])).toEqual([
    [0, 1],
    [5, 0],
  ]);
});

it('does not read from the server while a change is waiting', async () => {
  server.faults = ['lost', 'lost'];
  server.readCount = 0;
  await phone.chantSession(5);
  await phone.account.worker.refreshSnapshot();
  expect(server.readCount).toBe(0);
});

it('opens the account and counts while every request hangs', async () => {
  server.faults = Array(10).fill('slow');
  await phone.launchApp();
  await phone.chantSession(3);
  expect(phone.data.view.lifetimeTotal).toBe(3);
});

it('gives two phones the same streak when the middle day syncs last', async () => {
  const secondPhone = await createSignedInPhone(server);
  await secondPhone.setOnline(false);
  for (const [day, chantingPhone] of [
    ['08', phone],
    ['09', secondPhone],
    ['10', phone],
  ]) {
    jest.setSystemTime(new Date(`2027-01-${day}T06:00+05:30`));
    await chantingPhone.chantSession(1);
  }
  await secondPhone.setOnline(true);
  await phone.launchApp();
  const expected = [{ start: '2027-01-08', end: '2027-01-10' }];
  expect([phone, secondPhone].map(({ data }) => data.view.chantDateRanges)).toEqual([
    expected,
    expected,
  ]);
});

it('reports a new time zone to the server', async () => {
  phone.timezone = 'America/Los_Angeles';
  await phone.setForeground(true);
  expect(server.snapshots.get('meera').profile.timezone).toBe('America/Los_Angeles');
});

describe('a refused change', () => {
  beforeEach(() => {
    server.faults = ['refused'];
  });

  it('stays in the displayed total', async () => {
    await phone.chantSession(5);
    await phone.account.worker.refreshSnapshot();
    expect([phone.data.view.lifetimeTotal, getServerTotal()]).toEqual([5, 0]);
  });

  it('does not block a later change', async () => {
    await phone.chantSession(5);
    await phone.chantSession(2);
    expect(getServerTotal()).toBe(2);
  });

  it('is sent again at the next launch', async () => {
    await phone.chantSession(5);
    await phone.launchApp();
    expect(getServerTotal()).toBe(5);
  });

  it('is retried after an unanswered change, which would otherwise show twice', async () => {
    server.faults = ['refused', 'lost', undefined, 'unreachable'];
    await phone.chantSession(5);
    await phone.chantSession(2);
    await phone.launchApp();
    expect(phone.data.view.lifetimeTotal).toBe(7);
  });

  it('is replaced by a newer value of the same setting', async () => {
    await submitName('Old');
    await submitName('New');
    await phone.launchApp();
    expect(server.snapshots.get('meera').profile.displayName).toBe('New');
  });
});
