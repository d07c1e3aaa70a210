import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';
import { useText } from '@/hooks/useText';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Row } from './Stack';

interface PersonRowProps {
  name: string;
  isOwn: boolean;
  count?: number;
  /** A trailing control. */
  children?: ReactNode;
}

/** The count moves below a name that leaves it no room. */
export function PersonRow({ name, isOwn, count, children }: PersonRowProps): ReactNode {
  const { t, formatNumber } = useText();
  const isCompact = useIsCompact();
  return (
    <Row gap={isCompact ? 8 : 12} style={styles.row}>
      <Avatar name={name} size={isCompact ? 34 : 40} />
      <View accessible style={styles.text}>
        <AppText
          variant="strong"
          color={isOwn ? 'accent' : 'text'}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {isOwn ? t('common.you', { name }) : name}
        </AppText>
        {count !== undefined && (
          <AppText variant="number" size={isCompact ? 17 : 20} maxFontSizeMultiplier={1.4}>
            {formatNumber(count)}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: 8 },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexGrow: 1, flexShrink: 1 },
});
