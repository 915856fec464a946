import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { closeScreen } from "@/utils/navigation";

import { EmptyState } from "../empty-state";
import { Screen } from "./screen";
import { ScreenScrollView } from "./screen-scroll-view";

type NotFoundScreenProps = {
  /** Names the missing record. Without it, the screen reports an unknown link. */
  title?: string;
  message?: string;
};

/** Shown for an unknown link, and in place of a screen whose record no longer exists. */
export function NotFoundScreen({ title, message }: NotFoundScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <ScreenScrollView>
        <EmptyState
          scene={{ habitat: "desert", silhouette: "coiledSnake" }}
          title={title ?? t("common.notFound.title")}
          message={message ?? t(title ? "common.notFound.recordMessage" : "common.notFound.message")}
          action={{ label: t("common.notFound.action"), onPress: closeScreen }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
