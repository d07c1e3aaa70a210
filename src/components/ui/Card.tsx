import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

/** A card on the deity's gradient. Its text uses the `onGradient` colour. */
export function HeroCard({ style, ...viewProps }: ViewProps): ReactNode {
  const { gradient } = useTheme();
  return <LinearGradient {...viewProps} colors={gradient} style={[styles.hero, style]} />;
}

/** A card with a divider between its rows. */
export function ListCard({ children, style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps} style={[styles.list, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const FIRST_FRAME_ROW_COUNT = 10;

/** A `ListCard` that shows one screen of rows at once and renders the rest in the background. */
export function LongListCard({ children, ...viewProps }: ViewProps): ReactNode {
  const rowCount = useDeferredValue(Infinity, FIRST_FRAME_ROW_COUNT);
  return <ListCard {...viewProps}>{Children.toArray(children).slice(0, rowCount)}</ListCard>;
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingHorizontal: 16, paddingVertical: 16, borderRadius: RADII.card },
  hero: { padding: 16, borderRadius: RADII.hero, overflow: 'hidden' },
  list: { gap: 0, paddingVertical: 0 },
  divider: { height: 1 },
});
