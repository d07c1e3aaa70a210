import type { ReactNode } from 'react';

import { MissingData, StaleDataNotice } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import type { LiveGroup } from '@/hooks/useGroup';
import type { GroupDetail } from '@/services/groups/groupModels';

interface GroupScreenFrameProps {
  liveGroup: LiveGroup;
  header: ReactNode;
  footer?: ReactNode;
  renderContent: (group: GroupDetail) => ReactNode;
}

/** A screen about one group, with its loading, offline and error states. */
export function GroupScreenFrame({
  liveGroup,
  header,
  footer,
  renderContent,
}: GroupScreenFrameProps): ReactNode {
  const { group, hasFailed, retryLoading } = liveGroup;
  return (
    <Screen header={header} footer={footer}>
      {group ? (
        <>
          <StaleDataNotice hasFailed={hasFailed} onRetry={retryLoading} />
          {renderContent(group)}
        </>
      ) : (
        <MissingData
          hasFailed={hasFailed}
          onRetry={retryLoading}
          skeletonHeights={[152, 72, 320]}
        />
      )}
    </Screen>
  );
}
