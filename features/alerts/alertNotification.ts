/** The text of each security alert, and the screen that pressing it opens. */

import type { i18n as I18n } from "i18next";
import { z } from "zod";

import { createFormatter } from "@/lib/format";
import { matchLanguage } from "@/lib/i18n/languages";
import type { ApiSchemas } from "@/services/api/client";
import type { LocalNotification } from "@/services/push.service";

/** `Home` is the route of the tunnel's status notifications, which the native side posts. */
export const notificationDataSchema = z.object({
  route: z.enum(["Account", "BreachMonitor", "Devices", "Home", "Subscription"]),
});

export type VisibleAlertContent =
  | Exclude<ApiSchemas["AlertResponse"]["content"], { kind: "breach_recheck" }>
  | { kind: "password_changed" };

interface AlertDescription {
  route: z.infer<typeof notificationDataSchema>["route"];
  title: string;
  body: string;
}

function describeAlert(content: VisibleAlertContent, i18n: I18n): AlertDescription {
  const t = i18n.getFixedT(null, "notifications", "alerts");
  switch (content.kind) {
    case "new_breach":
      // The phone's lock screen shows this text, so it names neither the address nor the breach.
      return { route: "BreachMonitor", title: t("newBreach.title"), body: t("newBreach.body") };
    case "new_device":
      return {
        route: "Devices",
        title: t("newDevice.title"),
        body: t("newDevice.body", { deviceName: content.device_name }),
      };
    case "password_changed":
      return {
        route: "Account",
        title: t("passwordChanged.title"),
        body: t("passwordChanged.body"),
      };
    case "payment_problem":
      return {
        route: "Subscription",
        title: t("paymentProblem.title"),
        body: t("paymentProblem.body"),
      };
    case "access_ending": {
      const { formatDate } = createFormatter(
        matchLanguage([i18n.language]),
        i18n.getFixedT(null, "format"),
      );
      return {
        route: "Subscription",
        title: t("accessEnding.title"),
        body: t("accessEnding.body", { date: formatDate(content.access_expires_at) }),
      };
    }
    default:
      // A kind from a newer server. Throwing here would block every alert after it.
      return { route: "Account", title: t("unknown.title"), body: t("unknown.body") };
  }
}

export function buildAlertNotification(
  id: string,
  content: VisibleAlertContent,
  i18n: I18n,
): LocalNotification {
  const { route, title, body } = describeAlert(content, i18n);
  return {
    id,
    title,
    body,
    channelName: i18n.t("security.title", { ns: "notifications" }),
    data: { route },
  };
}
