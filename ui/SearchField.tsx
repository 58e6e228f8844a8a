/** A search input with a button that clears it. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation("ui");
  const clearButton = (
    <IconButton
      plain
      icon="close-circle"
      label={t("clearSearch")}
      onPress={() => {
        onChangeText("");
      }}
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" />}
      trailing={value !== "" && clearButton}
    />
  );
}
