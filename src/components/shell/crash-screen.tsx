import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { useColors } from "@/hooks/ui/use-theme";

export function CrashScreen({ retry }: { retry: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        scene={{ habitat: "mountain", silhouette: "tortoise" }}
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.retry"), icon: "refresh", onPress: retry }}
      />
    </ScrollView>
  );
}
