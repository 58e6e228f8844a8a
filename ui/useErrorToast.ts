/** Reports a failed action in a toast, in the user's language. */

import { useCallback } from "react";

import { useErrorMessage } from "@/lib/i18n/useErrorMessage";

import { useToast } from "./Toast";

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => {
      showToast(getErrorMessage(error), "danger");
    },
    [getErrorMessage, showToast],
  );
}
