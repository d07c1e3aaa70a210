import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ActionRow, InfoRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/useAccount';
import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { formatMalas } from '@/i18n/formatters';
import type { SankalpProgress } from '@/services/account/sankalpProgress';

import { EndDateSheet } from './EndDateSheet';

/** The pace, dates and controls of a vow that is not complete. */
export function SankalpPlan({ progress }: { progress: SankalpProgress }): ReactNode {
  const { t, formatDate } = useText();
  const account = useAccount();
  const endDateSheet = useSheet();
  const releaseSheet = useSheet();
  const { sankalp, status, count, requiredDailyCount, projectedDate } = progress;

  function formatAmount(nameCount: number): string {
    return sankalp.unit === 'malas'
      ? formatMalas(nameCount, t)
      : t('amounts.names', { count: nameCount });
  }

  return (
    <>
      {status === 'overdue' && (
        <Notice
          icon="leaf-outline"
          title={t('sankalp.overdueTitle')}
          body={t('sankalp.overdueBody')}
          actions={[{ label: t('sankalp.extend'), onPress: endDateSheet.openSheet }]}
        />
      )}
      <ListCard>
        {requiredDailyCount !== null && (
          <InfoRow title={t('sankalp.pace')} value={formatAmount(requiredDailyCount)} />
        )}
        {projectedDate !== null && (
          <InfoRow
            title={t('sankalp.projected')}
            value={formatDate(projectedDate, 'dayMonthYear')}
          />
        )}
        <InfoRow title={t('sankalp.remaining')} value={formatAmount(sankalp.targetCount - count)} />
        <InfoRow
          title={t('sankalp.started')}
          value={formatDate(sankalp.startDate, 'dayMonthYear')}
        />
        <ActionRow
          title={t('sankalp.endDate')}
          value={
            sankalp.endDate ? formatDate(sankalp.endDate, 'dayMonthYear') : t('sankalp.noEndDate')
          }
          onPress={endDateSheet.openSheet}
        />
      </ListCard>
      <Button
        label={t('sankalp.release')}
        variant="text"
        isSmall
        onPress={releaseSheet.openSheet}
      />
      <EndDateSheet sheet={endDateSheet} sankalp={sankalp} />
      <ConfirmSheet
        sheet={releaseSheet}
        title={t('sankalp.releaseTitle')}
        body={t('sankalp.releaseBody')}
        confirmLabel={t('sankalp.releaseConfirm')}
        onConfirm={() => account.submitChange({ kind: 'sankalpRemoval', sankalpId: sankalp.id })}
      />
    </>
  );
}
