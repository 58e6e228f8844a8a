/** The connection's status, how it is encrypted, and where the internet sees it come from. */

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConnectionStatus, useSystemStatus } from "@/features/tunnel/TunnelProvider";
import { useStateAppearance } from "@/features/tunnel/useStateAppearance";
import { useIsScreenVisible } from "@/features/tunnel/visibility";
import { List, ListItem, RetryBanner, Section } from "@/ui";

import { useNetworkInfo } from "./useNetworkInfo";

const PROTOCOL_NAME = "WireGuard";
/** WireGuard has no cipher negotiation. */
const CIPHER_NAME = "ChaCha20-Poly1305";
const MASKED_ADDRESS = "•••.•••.•••.•••";

function PublicAddressRow({ address }: { address: string }): ReactNode {
  const { t } = useTranslation("monitor");
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ListItem
      title={t("details.address")}
      value={isRevealed ? address : MASKED_ADDRESS}
      ltr="value"
      aria-label={t(isRevealed ? "details.hideAddress" : "details.showAddress")}
      trailingIcon={isRevealed ? "eye-off-outline" : "eye-outline"}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
}

export function ConnectionDetails(): ReactNode {
  const { t } = useTranslation("monitor");
  const { state, resolver } = useConnectionStatus();
  const { networkType, wifiSecurity, isPrivateDnsStrict } = useSystemStatus();
  const { label, tone, icon } = useStateAppearance();
  const { data, isError, isLoading, refetch } = useNetworkInfo();
  const isVisible = useIsScreenVisible();

  const isConnected = state === "connected";
  const info = isError ? undefined : data;
  const placeholder = t(isLoading ? "details.checking" : "details.unknown");

  function getExitSummary(): string | undefined {
    if (info === undefined) return undefined;
    if (info.server_id !== null) return t("exit.verified");
    return t(isConnected ? "exit.unverified" : "exit.exposed");
  }

  return (
    <Section title={t("details.title")}>
      {isError && (
        <RetryBanner tone="neutral" message={t("details.error")} onRetry={() => void refetch()} />
      )}
      <List>
        <ListItem icon={icon} tone={tone} title={label} subtitle={getExitSummary()} />
        <ListItem
          title={t(isConnected ? "details.exitCity" : "details.location")}
          value={info?.city ?? placeholder}
        />
        {info && isVisible ? (
          // Leaving the screen unmounts the row, which masks the address again.
          <PublicAddressRow address={info.ip_address} />
        ) : (
          <ListItem title={t("details.address")} value={placeholder} />
        )}
        <ListItem title={t("details.provider")} value={info?.isp ?? placeholder} />
        <ListItem
          title={t("details.network")}
          value={t(`network.${wifiSecurity === "open" ? "open_wifi" : networkType}`)}
        />
        <ListItem
          title={t("details.protocol")}
          value={isConnected ? PROTOCOL_NAME : t("details.none")}
        />
        <ListItem
          title={t("details.encryption")}
          value={isConnected ? CIPHER_NAME : t("details.none")}
          subtitle={isConnected ? t("details.keyStrength") : undefined}
        />
        <ListItem
          title={t("details.resolver")}
          value={
            isPrivateDnsStrict ? t("details.privateDns") : (resolver ?? t("details.networkDefault"))
          }
        />
      </List>
    </Section>
  );
}
