/** Text fields bound to a react-hook-form control, with their error codes translated. */

import type { ComponentProps, ReactNode } from "react";
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
  useFormState,
} from "react-hook-form";

import { useErrorCodeMessage } from "@/lib/i18n/useErrorMessage";
import { Banner, TextField } from "@/ui";

interface FormFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<Values>): ReactNode {
  const getCodeMessage = useErrorCodeMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message && getCodeMessage(error.message)}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  return (
    <FormField
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactNode {
  return (
    <FormField
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The error of the last submission, if it belongs to no field. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const getCodeMessage = useErrorCodeMessage();
  const { errors } = useFormState({ control });
  const code = errors.root?.message;
  return code ? <Banner tone="danger" message={getCodeMessage(code)} /> : null;
}
