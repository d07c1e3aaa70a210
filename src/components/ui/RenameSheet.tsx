import { createTextSchema } from '@core';
import type { ReactNode } from 'react';

import type { ActionStatus } from '@/hooks/useServerAction';
import type { SheetState } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { useTextForm } from '@/hooks/useTextForm';

import { BottomSheet, SheetBody } from './BottomSheet';
import { Button } from './Button';
import { FormTextField } from './FormTextField';

interface RenameFormProps {
  label: string;
  currentName: string;
  maxGraphemes: number;
  status?: ActionStatus;
  onSave: (name: string) => void;
}

function RenameForm({
  label,
  currentName,
  maxGraphemes,
  status,
  onSave,
}: RenameFormProps): ReactNode {
  const { t } = useText();
  const { fieldProps, submitForm } = useTextForm(
    createTextSchema(maxGraphemes),
    currentName,
    onSave,
  );
  return (
    <SheetBody
      footer={<Button label={t('common.save')} isBusy={status?.isPending} onPress={submitForm} />}
    >
      <FormTextField
        {...fieldProps}
        label={label}
        maxGraphemes={maxGraphemes}
        serverError={status?.errorMessage}
        autoCapitalize="words"
      />
    </SheetBody>
  );
}

export function RenameSheet({
  sheet,
  title,
  ...form
}: RenameFormProps & { sheet: SheetState; title: string }): ReactNode {
  return (
    <BottomSheet sheet={sheet} title={title} onHidden={form.status?.resetAction}>
      <RenameForm {...form} />
    </BottomSheet>
  );
}
