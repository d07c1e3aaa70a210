import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAccountData } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';

export function StorageFailureNotice(): ReactNode {
  const { t } = useText();
  const hasStorageFailure = useAccountData((data) => data.hasStorageFailure);
  return hasStorageFailure && <Notice icon="warning-outline" body={t('errors.storage')} />;
}
