import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, type ButtonVariant } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useAccount, useAccountData } from '@/hooks/useAccount';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';

import { ChantOptionsSheet } from './ChantOptionsSheet';

interface ChantControlsProps {
  variant: ButtonVariant;
  onEnd: () => void;
  onDim: () => void;
}

export function ChantControls({ variant, onEnd, onDim }: ChantControlsProps): ReactNode {
  const { t } = useText();
  const { recorder, services } = useAccount();
  const isCompact = useIsCompact();
  const canUndo = useAccountData(({ activeSession }) => (activeSession?.count ?? 0) > 0);
  const optionsSheet = useSheet();
  const buttonProps = { variant, isSmall: true, maxFontSizeMultiplier: 1.1 };

  function undoTap(): void {
    recorder.undoTap();
    services.haptics.playSelection();
  }

  return (
    <Row gap={isCompact ? 6 : 10} style={styles.bar}>
      <Button {...buttonProps} label={t('chant.end')} onPress={onEnd} style={styles.end} />
      <IconButton {...buttonProps} icon="moon-outline" label={t('chant.dim')} onPress={onDim} />
      <IconButton
        {...buttonProps}
        icon="options-outline"
        label={t('chant.options')}
        onPress={optionsSheet.openSheet}
      />
      <Button
        {...buttonProps}
        icon="arrow-undo-outline"
        label={t('chant.undo')}
        disabled={!canUndo}
        onPress={undoTap}
      />
      <ChantOptionsSheet sheet={optionsSheet} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: '4.5%', paddingTop: 8, paddingBottom: 12 },
  end: { minWidth: 68, marginRight: 'auto' },
});
