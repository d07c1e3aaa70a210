import { defineScenario, LONG_GROUP_NAME, LONG_NAME, scrollToEnd } from './scenario';
import { seedAccount } from '../../dev/seed/seedAccount';
import { seedFamily } from '../../dev/seed/seedFamily';
import { seedGroup } from '../../dev/seed/seedGroup';
import { removeMember } from '../../functions/src/groups/administration';
import { sendNudge } from '../../functions/src/groups/sendNudge';
import {
  fillField,
  getButton,
  getText,
  isBackendUrl,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/pageActions';
import { server } from '../support/playwright';
import { seedAccounts } from '../support/seeds';

defineScenario('a first group', async ({ t, openPhone, captureState }) => {
  const page = await openPhone(await seedAccount(server, { deityId: 'ram', dailyCounts: [216] }));
  await openTab(page, t('tabs.Groups'));
  await getText(page, t('groups.emptyTitle')).waitFor();
  await captureState(page, 'groups-empty');
  await pressButton(page, t('groups.create'));
  await fillField(page, t('groups.nameLabel'), t('groups.namePlaceholder'));
  await captureState(page, 'group-create');
  await pressButton(page, t('groups.createShort'));
  await page.getByTestId('invite-code').waitFor();
  await captureState(page, 'group-invite');
  await pressButton(page, t('common.back'));
  await captureState(page, 'group-detail-alone');
});

defineScenario('a family', async ({ t, openPhone, captureState }) => {
  const { groupId, userIds } = await seedFamily(server, (seed) => ({
    ...seed,
    leaderboardOptIn: false,
  }));
  await sendNudge(server, userIds[1], { groupId, toId: userIds[0] });
  await seedGroup(server, [userIds[1], userIds[0]], 'Sunday Satsang');
  const page = await openPhone(userIds[0]);
  await getButton(page, t('home.chantNow')).waitFor();
  await captureState(page, 'home-nudge');
  await openTab(page, t('tabs.Groups'));
  await getButton(page, /^Sharma/).waitFor();
  await captureState(page, 'groups');
  await pressButton(page, /^Sharma/);
  await pressButton(page, t('groups.nudge', { name: 'Rohan' }));
  await getText(page, t('groups.nudged')).waitFor();
  await captureState(page, 'group-detail');
  await captureState(page, 'group-detail-end', { prepareVariant: () => scrollToEnd(page) });

  await pressButton(page, t('groupSettings.title'));
  await captureState(page, 'group-settings');
  for (const action of ['rename', 'regenerate', 'leave', 'delete']) {
    await pressButton(page, t(`groupSettings.${action}`));
    await captureState(page, `group-settings-${action}`);
    await pressSheetButton(page, t('common.close'));
  }
  await pressButton(page, t('groupSettings.removeLabel', { name: 'Rohan' }));
  await captureState(page, 'group-settings-remove');
  await pressSheetButton(page, t('groupSettings.remove'));
  await page.getByTestId('invite-code').waitFor();
  await captureState(page, 'group-invite-renewed');
});

defineScenario('a full group', async ({ t, openPhone, captureState }) => {
  const names = [LONG_NAME, 'श्रीमती शर्मा', 'Gopal Das'];
  const userIds = await seedAccounts(server, 51, (index) => ({
    displayName: names[index % names.length],
    deityId: 'krishna',
    dailyCounts: [2_000 * (50 - index)],
  }));
  const nonMemberId = userIds.pop();
  const { groupId, inviteCode } = await seedGroup(server, userIds, LONG_GROUP_NAME);

  const nonMember = await openPhone(nonMemberId);
  await openTab(nonMember, t('tabs.Groups'));
  await pressButton(nonMember, t('groups.join'));
  await captureState(nonMember, 'join');
  await nonMember.goto('/join/ZZZZZZZZ');
  await getText(nonMember, t('errors.invite-not-found')).waitFor();
  await captureState(nonMember, 'join-not-found');
  await nonMember.goto(`/join/${inviteCode}`);
  await getButton(nonMember, t('join.confirm')).waitFor();
  await captureState(nonMember, 'join-preview');
  await pressButton(nonMember, t('join.confirm'));
  await getText(nonMember, t('errors.group-full')).waitFor();
  await captureState(nonMember, 'join-full');

  const member = await openPhone(userIds[1]);
  await member.goto(`/join/${inviteCode}`);
  await getButton(member, t('join.open')).waitFor();
  await captureState(member, 'join-already-member');
  await pressButton(member, t('join.open'));
  await member.getByTestId('group-total').waitFor();
  await captureState(member, 'group-detail-full');
  await member.context().setOffline(true);
  await captureState(member, 'group-detail-offline');
  await member.context().setOffline(false);
  await pressButton(member, t('groupSettings.title'));
  await captureState(member, 'group-settings-member');
  await removeMember(server, userIds[0], { groupId, memberId: userIds[1] });
  await getText(member, t('groups.lostAccess')).waitFor();
  await captureState(member, 'groups-removed');
});

defineScenario('ten groups on a bad connection', async ({ t, openPhone, captureState }) => {
  const userId = await seedAccount(server, { deityId: 'samb-sadashiv' });
  for (let index = 0; index < 10; index += 1) {
    await seedGroup(server, [userId], index === 0 ? LONG_GROUP_NAME : `Satsang ${index}`);
  }
  const page = await openPhone(userId);
  await page.route(isBackendUrl, () => {});
  await openTab(page, t('tabs.Groups'));
  await captureState(page, 'groups-loading');
  await getText(page, t('common.errorTitle')).waitFor();
  await captureState(page, 'groups-error');
  await page.context().setOffline(true);
  await captureState(page, 'groups-offline');

  const secondPhone = await openPhone(userId);
  await openTab(secondPhone, t('tabs.Groups'));
  await getText(secondPhone, t('errors.group-limit-reached')).waitFor();
  await captureState(secondPhone, 'groups-limit');
  await secondPhone.route(isBackendUrl, () => {});
  await pressButton(secondPhone, /^Satsang 1/);
  await captureState(secondPhone, 'group-detail-loading');
  await getText(secondPhone, t('common.errorTitle')).waitFor();
  await captureState(secondPhone, 'group-detail-error');
});
