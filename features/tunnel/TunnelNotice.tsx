/** Shows a tunnel that outlived its sign-in, so that it can be disconnected without signing in. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/ui";

import { useConnectFlow } from "./ConnectFlowProvider";
import { useConnectionStatus } from "./TunnelProvider";
import { useStateAppearance } from "./useStateAppearance";

export function TunnelNotice(): ReactNode {
  const { t } = useTranslation("tunnel");
  const { state } = useConnectionStatus();
  const { label, tone, icon } = useStateAppearance();
  const { disconnect } = useConnectFlow();
  if (state === "disconnected") return null;

  return (
    <Banner
      tone={tone}
      icon={icon}
      title={label}
      message={t(state === "connected" ? "signedOut.connected" : "signedOut.interrupted")}
      action={{ label: t("action.disconnect"), onPress: disconnect }}
    />
  );
}
