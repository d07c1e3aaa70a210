import { saveGoal } from './account/practiceActions';
import { saveReminder, setSkipAfterGoal } from './account/reminderActions';
import { createSignedInPhone, flushPromises } from '../../test/fakes/fakePhone';

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  saveReminder(phone.account, {
    id: 'evening',
    time: '19:00',
    weekdays: MONDAY_TO_SATURDAY,
    enabled: true,
  });
  await phone.stores.reminders.requestPermission();
  await flushPromises();
});

function listTriggers() {
  return [...phone.notificationCenter.scheduled.values()];
}

function listWeekdays() {
  return listTriggers()
    .flatMap(({ isoWeekday }) => isoWeekday ?? [])
    .sort();
}

async function resumeApp() {
  await phone.setForeground(false);
  await phone.setForeground(true);
}

it('holds one trigger per selected weekday after six launches', async () => {
  for (let index = 0; index < 6; index += 1) await phone.launchApp();
  expect(listWeekdays()).toEqual(MONDAY_TO_SATURDAY);
});

it('restores a dropped schedule on resume', async () => {
  phone.notificationCenter.scheduled.clear();
  await resumeApp();
  expect(listWeekdays()).toEqual(MONDAY_TO_SATURDAY);
});

it('reschedules the text in a new language', async () => {
  phone.stores.device.setState({ language: 'hi' });
  await flushPromises();
  expect(listTriggers().map(({ title }) => title)).toEqual(Array(6).fill('कुछ शांत पल'));
});

it('names no deity or mantra in the text', () => {
  expect(listTriggers()[0]).toMatchObject({
    title: 'A quiet moment',
    body: 'It is time for your daily practice.',
  });
});

it('cancels every trigger on sign-out', async () => {
  await phone.stores.auth.signOut();
  await flushPromises();
  expect(listTriggers()).toEqual([]);
});

it('cancels every trigger on account deletion', async () => {
  await phone.stores.auth.deleteAccount('meera');
  await flushPromises();
  expect(listTriggers()).toEqual([]);
});

describe("once Friday's goal is met", () => {
  beforeEach(() => saveGoal(phone.account, { type: 'names', target: 5 }));

  it('still reminds by default', async () => {
    await phone.chantSession(5);
    expect(listWeekdays()).toEqual(MONDAY_TO_SATURDAY);
  });

  it('skips only Friday with the switch on', async () => {
    setSkipAfterGoal(phone.account, true);
    await phone.chantSession(5);
    expect(listWeekdays()).toEqual([1, 2, 3, 4, 6]);
  });

  it('replaces the one-off triggers with the weekly one on the next day', async () => {
    setSkipAfterGoal(phone.account, true);
    await phone.chantSession(5);
    jest.setSystemTime(new Date('2027-01-09T06:00+05:30'));
    await resumeApp();
    expect(listTriggers().map(({ kind }) => kind)).toEqual(Array(6).fill('weekly'));
  });
});
