import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { SheetDraft, SheetFile } from "@/hooks/importing/use-sheet-file";
import { formatNumber } from "@/utils/format-number";

export function FileRow({ draft, file }: { draft: SheetDraft; file: SheetFile }): ReactElement {
  const { t } = useTranslation();
  const count = draft.sheet.rows.length;
  return (
    <ListRow
      leading={<IconDisc name="document" accent="note" />}
      title={draft.fileName}
      subtitle={t("importing.preview.rowCount", { count, total: formatNumber(count) })}
      value={
        <Button
          variant="text"
          label={t("importing.preview.change")}
          accessibilityLabel={t("importing.preview.changeLabel")}
          isLoading={file.isReading}
          onPress={file.chooseFile}
        />
      }
    />
  );
}
