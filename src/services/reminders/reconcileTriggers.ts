import type { ReminderTrigger } from './planTriggers';
import type { Notifications, NotificationText } from '../device/notifications';

/**
 * Makes the operating system hold exactly `triggers`. Listed triggers are scheduled again too:
 * Android still lists an alarm that a force stop has dropped, and does not move one to a new zone.
 */
export async function reconcileTriggers(
  notifications: Notifications,
  triggers: ReminderTrigger[],
  text: NotificationText,
): Promise<void> {
  const plannedIds = new Set(triggers.map(({ id }) => id));
  const staleIds = (await notifications.listTriggerIds()).filter((id) => !plannedIds.has(id));
  await Promise.all(staleIds.map((id) => notifications.cancelTrigger(id)));
  await Promise.all(triggers.map((trigger) => notifications.scheduleTrigger(trigger, text)));
}
