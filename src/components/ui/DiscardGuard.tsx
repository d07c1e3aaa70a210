import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';

import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';

import { ConfirmSheet } from './ConfirmSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before a back action discards unsaved input. A form leaves with `popTo` once it has saved. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const sheet = useSheet();
  const backActionRef = useRef<NavigationAction>(StackActions.pop());

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      backActionRef.current = action;
      sheet.openSheet();
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(backActionRef.current)}
    />
  );
}
