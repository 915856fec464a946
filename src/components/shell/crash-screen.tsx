import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { useColors } from "@/hooks/ui/use-theme";
import { useServices } from "@/services/services";

export function CrashScreen({ error, retry }: { error: unknown; retry: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { crashReporter } = useServices();

  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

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
