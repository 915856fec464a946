import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { SectionHeader } from "@/components/ui/section";
import { Column } from "@/components/ui/stack";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { clearSearchHistory, listRecentSearches } from "@/state/guides/search-history";

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const { runWrite } = useWriteFeedback();
  const queries = useCollectionQuery(["searchEntry"], listRecentSearches);
  if (queries.length === 0) return null;
  return (
    <Column>
      <SectionHeader
        title={t("account.searches.title")}
        trailing={
          <Button
            variant="text"
            label={t("common.clear")}
            accessibilityLabel={t("account.searches.clear")}
            onPress={() => runWrite(() => clearSearchHistory(store))}
          />
        }
      />
      <ChipScroller>
        {queries.map((query) => (
          <Chip
            key={query}
            label={query}
            leading={<Icon name="history" size={16} color="textSecondary" />}
            onPress={() => onSelect(query)}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}
