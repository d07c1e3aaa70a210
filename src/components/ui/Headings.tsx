import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';
import { useText } from '@/hooks/useText';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { Row, Stack } from './Stack';

interface ScreenHeaderProps {
  title?: string;
  /** Defaults to going back in the stack. */
  onBack?: () => void;
  children?: ReactNode;
}

/** The back button, a title and trailing controls. */
export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Row gap={8}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.headerTitle}
        >
          {title}
        </AppText>
      )}
      {children}
    </Row>
  );
}

interface PageTitleProps {
  title: string;
  body?: string;
  icon?: IconName;
}

export function PageTitle({ title, body, icon }: PageTitleProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Stack gap={12}>
      {icon && !isCompact && <Banner icon={icon} />}
      <Stack>
        <AppText role="heading" variant="title" size={isCompact ? 26 : 32}>
          {title}
        </AppText>
        {body !== undefined && (
          <AppText color="mutedText" maxFontSizeMultiplier={1.4} style={styles.body}>
            {body}
          </AppText>
        )}
      </Stack>
    </Stack>
  );
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="strong" color="mutedText" style={styles.section}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  headerTitle: { flex: 1, marginLeft: 4 },
  body: { marginBottom: 4 },
  section: { marginTop: 4, marginBottom: -4 },
});
