import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Field from '@/components/shared/Field';
import IconButton from '@/components/shared/IconButton';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  /** Not called for the Enter that confirms a conversion in a Japanese keyboard. */
  onSubmit: () => void;
  hideLabel?: boolean;
}

const LONGEST_SEARCH = 100;

export default function SearchField({ onChange, onSubmit, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      {...field}
      icon="search"
      returnKeyType="search"
      autoCapitalize="none"
      autoComplete="off"
      spellCheck={false}
      maxLength={LONGEST_SEARCH}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      trailing={
        field.value ? (
          <IconButton
            icon="close"
            color="muted"
            label={t('geo.clearText')}
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}
