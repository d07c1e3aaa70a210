import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageOptions } from '@/components/settings/LanguageOptions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GhatArtwork } from '@/components/ui/GhatArtwork';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { COLUMN_STYLE, SCREEN_PADDING } from '@/constants/theme';
import { useAppStores } from '@/hooks/useAppStores';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useText } from '@/hooks/useText';

/** The least height that the name, both languages and the button need. The artwork gets the rest. */
const CONTENT_HEIGHT = 350;
const MIN_ARTWORK_HEIGHT = 120;

export function LanguageScreen(): ReactNode {
  const { t } = useText();
  const { device } = useAppStores();
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompact();
  const artworkWidth = Math.min(width, COLUMN_STYLE.maxWidth);
  const freeHeight = height - useSafeAreaInsets().bottom - CONTENT_HEIGHT;
  return (
    <Screen
      isFullBleed
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => device.setState({ isLanguageConfirmed: true })}
        />
      }
    >
      <GhatArtwork
        aspectRatio={Math.max(1, artworkWidth / Math.max(MIN_ARTWORK_HEIGHT, freeHeight))}
      />
      <Stack gap={12} style={styles.content}>
        <Stack>
          <AppText
            role="heading"
            variant="sacred"
            size={isCompact ? 32 : 44}
            maxFontSizeMultiplier={1}
            isCentered
          >
            {t('common.appName')}
          </AppText>
          <AppText
            variant={isCompact ? 'caption' : 'body'}
            color="mutedText"
            maxFontSizeMultiplier={1.15}
            isCentered
          >
            {t('onboarding.tagline')}
          </AppText>
        </Stack>
        <LanguageOptions />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    marginTop: -12,
    paddingHorizontal: SCREEN_PADDING,
  },
});
