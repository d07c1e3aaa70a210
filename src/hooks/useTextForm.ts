import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

interface TextForm {
  submitForm: () => void;
  /** Props for a `FormTextField`. */
  fieldProps: { control: Control<{ text: string }>; name: 'text'; onSubmitEditing: () => void };
}

/** A form with one text field. `onSubmit` receives the text as `schema` has normalized it. */
export function useTextForm(
  schema: z.ZodType<string, string>,
  initialText: string,
  onSubmit: (text: string) => void,
): TextForm {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });

  function submitForm(): void {
    void handleSubmit(({ text }) => onSubmit(text))();
  }

  return { submitForm, fieldProps: { control, name: 'text', onSubmitEditing: submitForm } };
}
