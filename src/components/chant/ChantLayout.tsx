import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StorageFailureNotice } from '@/components/app/StorageFailureNotice';
import type { ButtonVariant } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Stack } from '@/components/ui/Stack';
import { SCREEN_PADDING, type Gradient } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import type { Milestone } from '@/stores/chantController';

import { ChantControls } from './ChantControls';
import { DimView } from './DimView';
import { formatMilestone } from './formatMilestone';
import { PetalShower } from './PetalShower';
import { TapArea } from './TapArea';

interface ChantLayoutProps {
  gradient: Gradient;
  buttonVariant: ButtonVariant;
  milestone: Milestone | null;
  onTouch: (timestamp: number) => void;
  extraControls?: ReactNode;
  /** Fills the tap area. */
  children: ReactNode;
}

/** What the Counter and the Altar share: controls on top, the tap area, dim mode and the shower. */
export function ChantLayout({
  gradient,
  buttonVariant,
  milestone,
  onTouch,
  extraControls,
  children,
}: ChantLayoutProps): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const endSheet = useSheet();
  const [isDimmed, setIsDimmed] = useState(false);

  // An edge swipe is easy to make with closed eyes, so it never ends a session by itself.
  useAndroidBack(() => {
    if (!isDimmed) {
      endSheet.openSheet();
    }
  }, useIsFocused());

  useEffect(() => {
    if (milestone) {
      AccessibilityInfo.announceForAccessibility(formatMilestone(milestone, t));
    }
  }, [milestone, t]);

  function endSession(): void {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  if (isDimmed) {
    return <DimView milestone={milestone} onTouch={onTouch} onLeave={() => setIsDimmed(false)} />;
  }
  return (
    <LinearGradient colors={gradient} style={[styles.screen, { paddingTop: insets.top }]}>
      <ChantControls variant={buttonVariant} onEnd={endSession} onDim={() => setIsDimmed(true)} />
      {extraControls}
      <TapArea
        onTouch={onTouch}
        accessibilityHint={t('chant.countAction')}
        style={{ paddingBottom: insets.bottom }}
      >
        {children}
        <Stack style={styles.notice}>
          <StorageFailureNotice />
        </Stack>
      </TapArea>
      <PetalShower malaCount={milestone?.malaCount ?? null} />
      <ConfirmSheet
        sheet={endSheet}
        title={t('chant.endTitle')}
        body={t('chant.endBody')}
        confirmLabel={t('chant.end')}
        cancelLabel={t('chant.keepChanting')}
        variant="primary"
        onConfirm={endSession}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notice: { position: 'absolute', top: 8, right: SCREEN_PADDING, left: SCREEN_PADDING },
});
