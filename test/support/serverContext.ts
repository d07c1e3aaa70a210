import { clearDatabase } from './database';
import { createEmulatorContext } from '../../dev/seed/emulatorContext';
import { createFakeMailSender, createFakePushSender } from '../fakes/recordingSenders';

/** Runs handlers against an emulator project that is emptied before each test. */
export const context = createEmulatorContext('demo-sumiran-handlers');

export function setServerTime(instant) {
  context.clock = { getNow: () => Date.parse(instant) };
}

beforeEach(async () => {
  setServerTime('2027-01-08T06:00+05:30');
  context.mailSender = createFakeMailSender();
  context.pushSender = createFakePushSender();
  await clearDatabase(context);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => context.firestore.terminate());

/** Returns `ok`, or the reason or code that `request` is refused with. */
export function getOutcome(request) {
  return request.then(
    () => 'ok',
    (error) => error.details?.reason ?? error.code,
  );
}

export async function countOutcomes(requests) {
  const counts = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
