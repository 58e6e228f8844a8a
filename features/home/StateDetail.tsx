/** The line under the state label: the session timer, or what the state means. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useConnectionStatus, useTunnel } from "@/features/tunnel/TunnelProvider";
import { useIsOnline } from "@/features/tunnel/useIsOnline";
import { useFormatter } from "@/lib/format";
import { Text } from "@/ui";

/** Its own component, so that the tick re-renders nothing around it. */
function SessionTimer(): ReactNode {
  const { t } = useTranslation("home");
  const { formatDuration, formatTimer } = useFormatter();
  const durationMs = useTunnel(({ session }) => session?.duration_ms ?? 0);
  return (
    <Text
      variant="heading"
      align="center"
      tabular
      ltr
      aria-label={t("detail.protectedFor", { duration: formatDuration(durationMs) })}
    >
      {formatTimer(durationMs)}
    </Text>
  );
}

export function StateDetail(): ReactNode {
  const { t } = useTranslation("home");
  const { state, attempt } = useConnectionStatus();
  const isOnline = useIsOnline();

  let message: string;
  if (!isOnline) message = t("detail.noNetwork");
  else if (state === "connected") return <SessionTimer />;
  else if (state !== "blocked" && attempt > 1) message = t("detail.attempt", { attempt });
  else message = t(`detail.${state}`);

  return (
    <Text color="secondary" align="center">
      {message}
    </Text>
  );
}
