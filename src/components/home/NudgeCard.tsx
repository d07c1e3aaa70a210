import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useReceivedNudges } from '@/hooks/useReceivedNudges';
import { useText } from '@/hooks/useText';

function formatSenders([first, ...others]: string[], t: TFunction): string {
  if (others.length === 0) {
    return t('home.nudgeFromOne', { first });
  }
  return others.length === 1
    ? t('home.nudgeFromTwo', { first, second: others[0] })
    : t('home.nudgeFromMany', { first, otherCount: others.length });
}

export function NudgeCard(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { senderNames, dismissNudges } = useReceivedNudges();
  if (senderNames.length === 0) {
    return null;
  }
  return (
    <Notice
      icon="heart-outline"
      title={formatSenders(senderNames, t)}
      body={t('home.nudgeBody')}
      actions={[
        { label: t('home.chantNow'), onPress: () => navigation.navigate('Counter') },
        { label: t('home.dismiss'), onPress: dismissNudges },
      ]}
    />
  );
}
