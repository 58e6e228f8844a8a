/** Translates an error's code into a sentence for the user. */

import { useTranslation } from "react-i18next";

import { AppError } from "@/lib/errors";
import errorMessages from "@/locales/en/errors.json";

function isTranslatedCode(code: string): code is keyof typeof errorMessages {
  return Object.hasOwn(errorMessages, code);
}

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation("errors");
  return (error) =>
    t(error instanceof AppError && isTranslatedCode(error.code) ? error.code : "unknown");
}
