import { useState, type ReactNode } from 'react';

import { useAppStores, useDeviceSetting } from '@/hooks/useAppStores';
import { EmailScreen } from '@/screens/onboarding/EmailScreen';
import { InboxScreen } from '@/screens/onboarding/InboxScreen';
import { LanguageScreen } from '@/screens/onboarding/LanguageScreen';

/** The step follows stored state, so it survives the app being killed while the user reads mail. */
export function SignInFlow(): ReactNode {
  const { device } = useAppStores();
  const isLanguageConfirmed = useDeviceSetting('isLanguageConfirmed');
  const pendingEmail = useDeviceSetting('pendingEmail');
  const [previousEmail, setPreviousEmail] = useState('');

  if (!isLanguageConfirmed) {
    return <LanguageScreen />;
  }
  if (!pendingEmail) {
    return (
      <EmailScreen
        initialEmail={previousEmail}
        onBack={() => device.setState({ isLanguageConfirmed: false })}
      />
    );
  }
  return (
    <InboxScreen
      email={pendingEmail}
      onChangeEmail={() => {
        setPreviousEmail(pendingEmail);
        device.setState({ pendingEmail: null });
      }}
    />
  );
}
