/** Translates error codes into sentences for the user. */

import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/lib/errors";
import errorMessages from "@/locales/en/errors.json";

function isTranslatedCode(code: string): code is keyof typeof errorMessages {
  return Object.hasOwn(errorMessages, code);
}

export function useErrorCodeMessage(): (code: string) => string {
  const { t } = useTranslation("errors");
  return (code) => t(isTranslatedCode(code) ? code : "unknown");
}

export function useErrorMessage(): (error: unknown) => string {
  const getCodeMessage = useErrorCodeMessage();
  return (error) => getCodeMessage(getErrorCode(error));
}
