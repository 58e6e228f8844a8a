/** The result of the check that was just made, then the other saved results. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isNetworkError } from "@/lib/errors";
import { Card, EmptyState, ErrorState, RetryBanner, Section, SkeletonRows } from "@/ui";

import { CheckCard } from "./CheckCard";
import { type BreachCheck, useBreachChecks } from "./useBreachChecks";

interface CheckResultsProps {
  newCheck: BreachCheck | null;
  onNewCheckDeleted: () => void;
}

export function CheckResults({ newCheck, onNewCheckDeleted }: CheckResultsProps): ReactNode {
  const { t } = useTranslation("breach");
  const { data, error, isPending, refetch } = useBreachChecks();
  const checks = data?.checks ?? [];
  const otherChecks = checks.filter(({ id }) => id !== newCheck?.id);
  const hasOnlyNewCheck = newCheck !== null && data !== undefined && otherChecks.length === 0;

  return (
    <>
      {newCheck && (
        <CheckCard
          isNew
          check={checks.find(({ id }) => id === newCheck.id) ?? newCheck}
          onDeleted={onNewCheckDeleted}
        />
      )}
      {!hasOnlyNewCheck && (
        <Section title={t("saved.title")}>
          {isPending && <SkeletonRows rowCount={2} />}
          {error && !data && <ErrorState offline={isNetworkError(error)} onRetry={refetch} />}
          {error && data && (
            <RetryBanner
              tone="neutral"
              icon="cloud-off-outline"
              message={t("saved.outdated")}
              onRetry={refetch}
            />
          )}
          {data?.checks.length === 0 && (
            <Card padded={false}>
              <EmptyState
                icon="email-search-outline"
                title={t("saved.emptyTitle")}
                message={t("saved.emptyMessage")}
              />
            </Card>
          )}
          {otherChecks.map((check) => (
            <CheckCard key={check.id} check={check} />
          ))}
        </Section>
      )}
    </>
  );
}
