/** The placeholder for a post that is loading. */

import type { ReactNode } from "react";

import { Card, LoadingGroup, Skeleton } from "@/ui";

const COVER_HEIGHT = 168;

export function PostSkeleton(): ReactNode {
  return (
    <LoadingGroup>
      <Card>
        <Skeleton height={COVER_HEIGHT} />
        <Skeleton width="85%" />
        <Skeleton width="40%" />
      </Card>
    </LoadingGroup>
  );
}
