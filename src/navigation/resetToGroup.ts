import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

/** Returns an action that shows `screenNames` of a group directly above the tabs. */
export function resetToGroup(
  groupId: string,
  screenNames: ('GroupDetail' | 'Invite')[],
): (state: NavigationState) => NavigationAction {
  return ({ routes }) =>
    CommonActions.reset({
      routes: [
        { name: 'Tabs', key: routes[0]?.key, params: { screen: 'Groups' } },
        ...screenNames.map((name) => ({ name, params: { groupId } })),
      ],
    });
}
