import type { ReactNode } from 'react';

import type { ActionStatus } from '@/hooks/useServerAction';
import type { SheetState } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';

import { AppText } from './AppText';
import { BottomSheet, SheetBody } from './BottomSheet';
import { Button } from './Button';
import { FieldError } from './TextField';

interface ConfirmationProps {
  /** Says what is lost. */
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'primary' | 'danger';
  status?: ActionStatus;
  onConfirm: () => void;
  children?: ReactNode;
}

/** The body of a confirmation. An open sheet shows it in place, since iOS cannot stack modals. */
export function Confirmation({
  body,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  status,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps & { onCancel: () => void }): ReactNode {
  const { t } = useText();
  return (
    <SheetBody
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={variant}
            isBusy={status?.isPending}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            isSmall
            onPress={onCancel}
          />
        </>
      }
    >
      {body !== undefined && <AppText color="mutedText">{body}</AppText>}
      {children}
      <FieldError message={status?.errorMessage} />
    </SheetBody>
  );
}

export function ConfirmSheet({
  sheet,
  title,
  ...confirmation
}: ConfirmationProps & { sheet: SheetState; title: string }): ReactNode {
  const { status } = confirmation;
  return (
    <BottomSheet
      sheet={sheet}
      title={title}
      onHidden={status?.errorMessage ? status.resetAction : undefined}
    >
      <Confirmation {...confirmation} onCancel={sheet.closeSheet} />
    </BottomSheet>
  );
}
