/** Tells the user why they are signed out, unless they signed out themselves. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/ui";

import { useAuth } from "./AuthProvider";

export function SessionEndNotice(): ReactNode {
  const { t } = useTranslation("auth");
  const endReason = useAuth((state) => state.endReason);

  switch (endReason) {
    case null:
    case "signed_out":
      return null;
    case "account_deleted":
      return <Banner tone="success" message={t("sessionEnd.accountDeleted")} />;
    case "device_removed":
      return <Banner tone="warning" message={t("sessionEnd.deviceRemoved")} />;
    case "password_changed":
      return <Banner tone="warning" message={t("sessionEnd.passwordChanged")} />;
    default:
      return <Banner tone="warning" message={t("sessionEnd.expired")} />;
  }
}
