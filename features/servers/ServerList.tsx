/** The choice between Automatic and each server. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TunnelServer } from "@/modules/vpn-tunnel/types";
import { sizes, type Tone } from "@/theme";
import { List, ProgressBar, RadioItem, Section } from "@/ui";

import { useSelectedServer } from "./useServers";
import { useServerSummary } from "./useServerSummary";

const MEDIUM_LOAD_PCT = 60;
const HIGH_LOAD_PCT = 85;

function getLoadTone(loadPct: number): Tone {
  if (loadPct >= HIGH_LOAD_PCT) return "danger";
  return loadPct >= MEDIUM_LOAD_PCT ? "warning" : "success";
}

interface ServerListProps {
  servers: TunnelServer[];
  /** Null selects Automatic. */
  onSelect: (serverId: string | null) => void;
}

export function ServerList({ servers, onSelect }: ServerListProps): ReactNode {
  const { t } = useTranslation("servers");
  const selectedServer = useSelectedServer();
  const getServerSummary = useServerSummary();
  // Sorted by name, so that a new measurement never moves a row under the user's finger.
  const sortedServers = [...servers].sort((first, second) => first.city.localeCompare(second.city));

  return (
    <>
      <List>
        <RadioItem
          icon="lightning-bolt"
          title={t("automatic.title")}
          subtitle={t("automatic.message")}
          selected={selectedServer === undefined}
          onPress={() => onSelect(null)}
        />
      </List>
      <Section title={t("unitedStates")} footer={t("pingHint")}>
        <List role="radiogroup" aria-label={t("title")}>
          {sortedServers.map((server) => (
            <RadioItem
              key={server.id}
              title={server.city}
              subtitle={getServerSummary(server)}
              selected={server.id === selectedServer?.id}
              onPress={() => onSelect(server.id)}
              trailing={
                server.online && (
                  <View style={styles.loadBar}>
                    <ProgressBar
                      progress={server.load_pct / 100}
                      tone={getLoadTone(server.load_pct)}
                    />
                  </View>
                )
              }
            />
          ))}
        </List>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ loadBar: { width: sizes.control } });
