import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl, renderApp } from '../../../test/support/renderApp';

async function openReminders(promptAnswer = 'granted') {
  const phone = await renderApp();
  phone.notificationCenter.promptAnswer = promptAnswer;
  await pressControl('Settings', 'tab');
  await pressControl(/^Reminders/);
  return phone;
}

async function addReminder() {
  await pressControl('Add a reminder');
  await pressControl('Save');
}

async function openNativePicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  await pressControl('Change the time');
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('asks for permission when the first reminder is added, and not before', async () => {
  const { notificationCenter } = await openReminders();
  expect(notificationCenter.permission).toBe('undetermined');
  await addReminder();
  expect(notificationCenter.permission).toBe('granted');
});

it("schedules the time chosen in the platform's picker", async () => {
  const { notificationCenter } = await openReminders();
  await pressControl('Add a reminder');
  const { onValueChange } = await openNativePicker();
  await act(async () => onValueChange({}, new Date('2000-01-15T19:45Z')));
  await pressControl('Save');
  expect([...notificationCenter.scheduled.values()][0]).toMatchObject({ hour: 19, minute: 45 });
});

it('shows a banner while permission is denied', async () => {
  await openReminders('denied');
  await addReminder();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

it('removes the banner on return from settings', async () => {
  const phone = await openReminders('denied');
  await addReminder();
  await pressControl('Open settings');
  await act(() => phone.setForeground(false));
  await act(() => phone.setForeground(true));
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

it('cancels the triggers of a reminder that is switched off', async () => {
  const { notificationCenter } = await openReminders();
  await addReminder();
  await pressControl('06:00 reminder', 'switch');
  expect(notificationCenter.scheduled.size).toBe(0);
});

it('deletes a reminder after a confirmation', async () => {
  await openReminders();
  await addReminder();
  await pressControl('Edit the 06:00 reminder');
  await pressControl('Delete reminder');
  await pressControl('Delete reminder');
  expect(screen.getByText('A gentle call to jap')).toBeOnTheScreen();
});

it('offers no sixth reminder', async () => {
  await openReminders();
  for (let index = 0; index < 5; index += 1) await addReminder();
  expect(screen.queryByRole('button', { name: 'Add a reminder' })).toBeNull();
});

describe('tapping a reminder opens the Counter', () => {
  it('while the app runs', async () => {
    const { notificationCenter } = await renderApp();
    await act(async () => notificationCenter.openListener());
    expect(screen.getByText('Tap anywhere to count')).toBeOnTheScreen();
  });

  it('from a cold start', async () => {
    await renderApp({
      preparePhone: ({ notificationCenter }) =>
        Object.assign(notificationCenter, { hasLaunchResponse: true }),
    });
    expect(screen.getByText('Tap anywhere to count')).toBeOnTheScreen();
  });
});
