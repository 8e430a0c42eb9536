import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { describeProblem } from '@/lib/i18n/errors';
import Field, { type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends Omit<FieldProps, 'error' | 'value'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field of a react-hook-form form; it words the schema's or the server's problem code. */
export default function ControlledField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && describeProblem(error.message ?? error.type)}
      {...rest}
    />
  );
}
