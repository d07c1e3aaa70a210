import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEnvironment } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { IconSquare } from './Icon';
import { Notice } from './Notice';
import { Stack } from './Stack';

/** Blank cards in the shape of the coming layout. */
function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const { t } = useText();
  const lineColor = { backgroundColor: useTheme().colors.border };
  return (
    <Stack gap={12} accessible role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <View style={[styles.line, lineColor]} />
          <View style={[styles.line, styles.shortLine, lineColor]} />
        </Card>
      ))}
    </Stack>
  );
}

interface LoadStateProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Stands in for server data that is not there: offline, failed or still loading. */
export function MissingData({
  hasFailed,
  onRetry,
  skeletonHeights,
  offlineBody,
}: LoadStateProps & { skeletonHeights: number[]; offlineBody?: string }): ReactNode {
  const { t } = useText();
  const isOnline = useEnvironment('isOnline');
  if (!isOnline) {
    return (
      <EmptyState
        artwork={<IconSquare name="cloud-offline-outline" size={80} />}
        title={t('common.offlineTitle')}
        body={offlineBody ?? t('common.offlineBody')}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        artwork={<IconSquare name="alert-circle-outline" size={80} />}
        title={t('common.errorTitle')}
        body={t('errors.unreachable')}
      >
        <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
      </EmptyState>
    );
  }
  return <Skeleton heights={skeletonHeights} />;
}

/** Accompanies server data that could not be refreshed. */
export function StaleDataNotice({ hasFailed, onRetry }: LoadStateProps): ReactNode {
  const { t } = useText();
  const isOnline = useEnvironment('isOnline');
  if (isOnline && !hasFailed) {
    return null;
  }
  const actions = isOnline ? [{ label: t('common.retry'), onPress: onRetry }] : undefined;
  return <Notice icon="cloud-offline-outline" body={t('common.staleData')} actions={actions} />;
}

const styles = StyleSheet.create({
  line: { width: '60%', height: 14, borderRadius: 7 },
  shortLine: { width: '35%' },
});
