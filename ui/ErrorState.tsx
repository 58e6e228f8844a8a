/** Takes the place of content that failed to load, and offers a retry. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { useAnnouncement } from "./useAnnouncement";

interface ErrorStateProps {
  /** Selects the default texts and icon for an unreachable server. */
  offline?: boolean;
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  offline = false,
  title,
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation("ui");
  const cause = offline ? "offline" : "error";
  const heading = title ?? t(`${cause}.title`);
  useAnnouncement(heading);

  return (
    <EmptyState
      icon={offline ? "cloud-off-outline" : "alert-circle-outline"}
      tone={offline ? "neutral" : "danger"}
      title={heading}
      message={message ?? t(`${cause}.message`)}
      action={{ label: t("retry"), onPress: onRetry }}
    />
  );
}
