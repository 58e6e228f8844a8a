/** A post's category and publication date. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/lib/format";
import { Badge, Inline, Text } from "@/ui";

import { CATEGORY_STYLES } from "./categoryStyles";
import type { Post } from "./postCache";

export function PostMetadata({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation("blog");
  const { formatDate } = useFormatter();
  return (
    <Inline>
      <Badge {...CATEGORY_STYLES[post.category]} label={t(`categories.${post.category}`)} />
      <Text variant="caption" color="secondary">
        {formatDate(post.published_at)}
      </Text>
    </Inline>
  );
}
