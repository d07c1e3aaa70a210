import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAccountData } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';

/** Its text barely scales, so that it cannot cover the count that it floats above. */
export function StorageFailureNotice(): ReactNode {
  const { t } = useText();
  const hasStorageFailure = useAccountData((data) => data.hasStorageFailure);
  return (
    hasStorageFailure && (
      <Notice icon="warning-outline" maxFontSizeMultiplier={1.1} body={t('errors.storage')} />
    )
  );
}
