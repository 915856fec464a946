import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { CardList, RowCell } from "@/components/ui/screen/card-list";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { useAnimalSearch, type AnimalSource } from "@/hooks/collection/use-animal-search";

import { AnimalRow } from "./animal-row";

/** The searchable list of the collection's animals, or of the archive. */
export function AnimalListScreen({ source }: { source: AnimalSource }): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, animals, getDetail } = useAnimalSearch(source);
  const title = t(`collection.${source}.title`);

  if (animals.length === 0 && query === "") {
    return (
      <Screen title={title}>
        <ScreenScrollView>
          <EmptyState
            scene={{ habitat: "savanna", silhouette: "hatchling" }}
            title={t(`collection.${source}.emptyTitle`)}
            message={t(`collection.${source}.emptyMessage`)}
            action={
              source === "search"
                ? {
                    label: t("collection.add.animal"),
                    icon: "add",
                    onPress: () => router.push("/forms/animal"),
                  }
                : undefined
            }
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      search={{ placeholder: t("collection.search.placeholder"), value: query, onChangeText: setQuery }}
    >
      <CardList
        data={animals}
        keyExtractor={(animal) => animal.id}
        ListEmptyComponent={
          <EmptyState
            scene={{ habitat: "rainforest", silhouette: "chameleon" }}
            title={t("collection.search.noMatchTitle")}
            message={t("collection.search.noMatchMessage")}
            action={{ label: t("collection.search.showAll"), onPress: () => setQuery("") }}
          />
        }
        renderItem={({ item, index }) => (
          <RowCell isFirst={index === 0} isLast={index === animals.length - 1}>
            <AnimalRow animal={item} detail={getDetail(item)} />
          </RowCell>
        )}
      />
    </Screen>
  );
}
