/** The virtualized list of finished sessions, grouped by day. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { getLocalDate, useFormatter } from "@/lib/format";
import type { JournalSession } from "@/modules/vpn-tunnel/types";
import { spacing } from "@/theme";
import { EmptyState, ListCell, Section, Text, useScreenContentStyle } from "@/ui";

import { useHistory } from "./HistoryProvider";
import { SessionRow } from "./SessionRow";

function isSameDay(session: JournalSession, other: JournalSession | undefined): boolean {
  return (
    other !== undefined && getLocalDate(session.started_at_ms) === getLocalDate(other.started_at_ms)
  );
}

export function SessionList(): ReactNode {
  const { t } = useTranslation("history");
  const { formatDay } = useFormatter();
  const { sessions, deleteSession } = useHistory();
  const contentStyle = useScreenContentStyle();

  return (
    <FlatList
      data={sessions}
      keyExtractor={({ id }) => id}
      contentContainerStyle={contentStyle}
      ListEmptyComponent={
        <EmptyState icon="history" title={t("empty.title")} message={t("empty.message")} />
      }
      ListHeaderComponent={
        sessions.length > 0 ? (
          <Text variant="caption" color="secondary" style={styles.note}>
            {t("note")}
          </Text>
        ) : null
      }
      renderItem={({ item: session, index }) => {
        // Comparing neighbors groups only the rendered rows, however long the history is.
        const isFirstOfDay = !isSameDay(session, sessions[index - 1]);
        const isLastOfDay = !isSameDay(session, sessions[index + 1]);
        return (
          <View style={isLastOfDay && styles.lastOfDay}>
            <Section title={isFirstOfDay ? formatDay(session.started_at_ms) : undefined}>
              <ListCell first={isFirstOfDay} last={isLastOfDay}>
                <SessionRow session={session} onDelete={deleteSession} />
              </ListCell>
            </Section>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  lastOfDay: { paddingBottom: spacing.lg },
});
