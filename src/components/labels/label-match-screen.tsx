import { Redirect, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EnclosureThumbnail } from "@/components/collection/enclosure-thumbnail";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Text } from "@/components/ui/text";
import { MAX_FORM_WIDTH } from "@/constants/theme";
import { formatStopName } from "@/domain/collection/route-stop-text";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { LAYOUT_TYPES } from "@/state/collection/layout-queries";
import { listLabelMatches } from "@/state/labels/label-queries";
import { formatNameList, joinTextParts } from "@/utils/join-text";

/** Redirects to the enclosure with `labelCode`, or offers each of several. */
export function LabelMatchScreen({ labelCode }: { labelCode: string }): ReactElement {
  const { t } = useTranslation();
  const matches = useCollectionQuery(LAYOUT_TYPES, listLabelMatches, labelCode);

  if (matches.length === 0) {
    return (
      <NotFoundScreen title={t("labels.scan.unknown.title")} message={t("labels.scan.unknown.message")} />
    );
  }
  if (matches.length === 1) return <Redirect href={`/enclosures/${matches[0]!.enclosure.id}`} />;
  return (
    <Screen title={t("labels.scan.choose.title")} maxContentWidth={MAX_FORM_WIDTH}>
      <ScreenScrollView>
        <Text color="textSecondary">{t("labels.scan.choose.message")}</Text>
        <RowGroup>
          {matches.map((stop) => (
            <ListRow
              key={stop.enclosure.id}
              title={formatStopName(stop)}
              subtitle={joinTextParts([
                stop.room?.name,
                formatNameList(stop.enclosure.animals.map(({ name }) => name)),
              ])}
              leading={<EnclosureThumbnail enclosure={stop.enclosure} />}
              onPress={() => router.replace(`/enclosures/${stop.enclosure.id}`)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
