import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { CharacterCounter } from './CharacterCounter';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends InputProps, Pick<FieldProps, 'hint' | 'error'> {
  /** Shows a counter. Text past the limit stays in the field. */
  characterLimit?: number;
}

export function TextField({
  hint,
  error,
  characterLimit,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field
      label={inputProps.label}
      hint={hint}
      error={error}
      className={className}
      accessory={
        characterLimit !== undefined && (
          <CharacterCounter text={inputProps.value ?? ''} limit={characterLimit} />
        )
      }
    >
      <Input isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. `error` shows while the form has none for `name`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}
