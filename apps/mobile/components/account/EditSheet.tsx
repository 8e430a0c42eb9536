import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/shared/Button';
import Field, { type FieldProps } from '@/components/shared/Field';
import Sheet from '@/components/shared/Sheet';
import { describeError } from '@/lib/i18n/errors';
import { toast } from '@/stores/feedback';

interface Props extends Omit<FieldProps, 'error' | 'value'> {
  title: string;
  initial?: string;
  save: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Changes one value, with the server's objection beside the field. */
export default function EditSheet({
  title,
  initial = '',
  save,
  onClose,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const saving = useMutation({
    mutationFn: () => save(text),
    onSuccess: () => {
      onClose();
      toast(t('account.profile.saved'));
    },
  });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={saving.isPending} onPress={saving.mutate} />}
    >
      <Field
        {...field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => saving.mutate()}
        error={saving.error ? describeError(saving.error) : undefined}
      />
    </Sheet>
  );
}
