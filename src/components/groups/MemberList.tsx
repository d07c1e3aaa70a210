import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LongListCard } from '@/components/ui/Card';
import { PersonRow } from '@/components/ui/PersonRow';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { MemberRow } from '@/services/groups/groupFigures';

import { NudgeButton } from './NudgeButton';

/** Long enough to lift a finger after scrolling and press a button. */
const REORDER_DELAY_MS = 2_000;

/** Returns `rows` in the order of `ids`, followed by the rows that `ids` lacks. */
function orderRows(rows: MemberRow[], ids: string[]): MemberRow[] {
  const knownRows = ids.flatMap((id) => rows.filter((row) => row.id === id));
  return [...knownRows, ...rows.filter(({ id }) => !ids.includes(id))];
}

/** Counts stay live while the list is touched, but its order is frozen so a nudge cannot miss. */
export function MemberList({ groupId, rows }: { groupId: string; rows: MemberRow[] }): ReactNode {
  const [frozenIds, setFrozenIds] = useState<string[] | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function freezeOrder(): void {
    clearTimeout(timerRef.current);
    setFrozenIds(frozenIds ?? rows.map(({ id }) => id));
  }

  function releaseOrder(): void {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setFrozenIds(null), REORDER_DELAY_MS);
  }

  return (
    <LongListCard
      testID="member-list"
      onTouchStart={freezeOrder}
      onTouchEnd={releaseOrder}
      onTouchCancel={releaseOrder}
    >
      {(frozenIds ? orderRows(rows, frozenIds) : rows).map((member) => (
        <View key={member.id} testID="member-row">
          <PersonRow name={member.displayName} isOwn={member.isOwn} count={member.count}>
            {member.isOwn ? (
              <View style={styles.spacer} />
            ) : (
              <NudgeButton groupId={groupId} member={member} />
            )}
          </PersonRow>
        </View>
      ))}
    </LongListCard>
  );
}

const styles = StyleSheet.create({
  spacer: { width: MIN_TARGET_SIZE },
});
