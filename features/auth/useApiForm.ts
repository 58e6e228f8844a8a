/** A validated form that shows the API's refusal beside the field that caused it. */

import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
} from "react-hook-form";
import type { z } from "zod";

import { getErrorCode } from "@/lib/errors";

interface ApiFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<unknown>;
  /** The field that each error code belongs to. `FormError` shows every other code. */
  errorFields?: Record<string, Path<Values>>;
}

interface ApiForm<Values extends FieldValues> {
  control: Control<Values>;
  isSubmitting: boolean;
  focusField: (name: Path<Values>) => void;
  submitForm: () => void;
}

export function useApiForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  errorFields = {},
}: ApiFormOptions<Values>): ApiForm<Values> {
  const { control, formState, handleSubmit, setError, setFocus } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting } = formState;

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const code = getErrorCode(error);
      setError(errorFields[code] ?? "root", { message: code }, { shouldFocus: true });
    }
  }

  return {
    control,
    isSubmitting,
    focusField: setFocus,
    submitForm: () => {
      // The keyboard's return key still works while the submit button is busy.
      if (!isSubmitting) void handleSubmit(submitValues)();
    },
  };
}
