/** The split mode above the virtualized, searchable list of installed apps. */

import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { useFormatter } from "@/lib/format";
import { spacing } from "@/theme";
import {
  Banner,
  ChipGroup,
  EmptyState,
  ErrorState,
  ListCell,
  SearchField,
  Section,
  SkeletonRows,
  useScreenContentStyle,
} from "@/ui";

import { APP_FILTERS, type AppFilter, filterApps } from "./appFilter";
import { InstalledAppRow } from "./InstalledAppRow";
import { SplitModePicker } from "./SplitModePicker";
import { useInstalledApps } from "./useInstalledApps";
import { useSplitSelection } from "./useSplitSelection";

export function SplitTunnelingList(): ReactNode {
  const { t } = useTranslation("splitTunneling");
  const { formatNumber } = useFormatter();
  const contentStyle = useScreenContentStyle();
  const { data: installedApps = [], isPending, isError, isSuccess, refetch } = useInstalledApps();
  const { mode, selectedPackages, ...selection } = useSplitSelection(installedApps);
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<AppFilter>("all");

  const apps =
    mode === "all" ? [] : filterApps(installedApps, { filter, searchText, selectedPackages });
  const filterOptions = APP_FILTERS.map((value) => ({
    value,
    label: t(`filter.${value}`, { total: formatNumber(selection.selectedInstalledCount) }),
  }));

  function renderPlaceholder(): ReactElement {
    if (mode === "all")
      return (
        <EmptyState
          icon="shield-check-outline"
          title={t("allApps.title")}
          message={t("allApps.message")}
        />
      );
    if (isPending) return <SkeletonRows rowCount={6} />;
    if (isError) return <ErrorState title={t("loadError")} onRetry={() => void refetch()} />;
    return <EmptyState icon="magnify" title={t("noMatch.title")} message={t("noMatch.message")} />;
  }

  const header = (
    <View style={styles.header}>
      {/* A search needs this space for its results, above the keyboard. */}
      {searchText === "" && (
        <SplitModePicker mode={mode} areAppsLoaded={isSuccess} onChange={selection.setMode} />
      )}
      {isSuccess && selection.isMissingApps && <Banner tone="warning" message={t("missingApps")} />}
      {mode !== "all" && (
        <Section title={t(`listTitle.${mode}`)}>
          <SearchField label={t("search")} value={searchText} onChangeText={setSearchText} />
          <ChipGroup
            label={t("filter.label")}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </Section>
      )}
    </View>
  );

  return (
    <FlatList
      data={apps}
      keyExtractor={({ packageName }) => packageName}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      renderItem={({ item: app, index }) => {
        const isSelected = selectedPackages.has(app.packageName);
        const isTunneled = mode === "only_selected" ? isSelected : !isSelected;
        return (
          <ListCell first={index === 0} last={index === apps.length - 1}>
            <InstalledAppRow
              app={app}
              subtitle={t(isTunneled ? "route.tunnel" : "route.bypass")}
              isSelected={isSelected}
              onSelectedChange={selection.setAppSelected}
            />
          </ListCell>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingBottom: spacing.sm } });
