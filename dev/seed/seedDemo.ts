import { INBOX_URL, PREVIEW_URL } from '../addresses';
import { createEmulatorContext } from './emulatorContext';
import { getSeedEmail } from './seedAccount';
import { seedFamily } from './seedFamily';

async function main(): Promise<void> {
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { userIds, inviteCode } = await seedFamily(createEmulatorContext(), (seed) => ({
    ...seed,
    timezone,
    userId: seed.displayName?.toLowerCase(),
  }));
  console.log(`
  App            ${PREVIEW_URL}
  Signed in      ${PREVIEW_URL}/?user=meera
  In Hindi       ${PREVIEW_URL}/?user=dadi&language=hi
  Mail inbox     ${INBOX_URL}
  Demo accounts  ${userIds.map(getSeedEmail).join(', ')}
  Invite code    ${inviteCode}
`);
}

void main();
