import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { useAccount, useSyncStatus } from "@/hooks/account/use-account";
import { useAccountRequest } from "@/hooks/account/use-account-request";
import { useEraseConfirmation } from "@/hooks/account/use-erase-confirmation";
import type { AccountChoice } from "@/state/sync/account-actions";
import { formatNumber } from "@/utils/format-number";
import { closeScreen } from "@/utils/navigation";

import { SignInHeading } from "./sign-in-heading";

export function AccountChoiceStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { pendingCount: count } = useSyncStatus();
  const confirmErase = useEraseConfirmation();
  const { runRequest, errorMessage } = useAccountRequest();

  function selectChoice(choice: AccountChoice): void {
    void runRequest(async () => {
      if (choice === "erase" && !(await confirmErase())) return;
      await account.resolveAccountChoice(choice);
      if (choice === "cancel") closeScreen();
    });
  }

  return (
    <>
      <SignInHeading
        scene={{ habitat: "savanna", silhouette: "chameleon" }}
        title={t("account.choice.title")}
        message={t("account.choice.message", { email })}
      />
      <RowGroup>
        <ListRow
          leading={<IconDisc name="add" accent="supplement" />}
          title={t("account.choice.add")}
          subtitle={t("account.choice.addDetail")}
          onPress={() => selectChoice("add")}
        />
        <ListRow
          leading={<IconDisc name="delete" accent="weight" />}
          title={t("account.choice.erase")}
          titleColor="danger"
          subtitle={
            count > 0
              ? t("account.erase.unsynced", { count, formattedCount: formatNumber(count) })
              : t("account.choice.eraseDetail")
          }
          onPress={() => selectChoice("erase")}
        />
      </RowGroup>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button variant="text" label={t("account.choice.cancel")} onPress={() => selectChoice("cancel")} />
    </>
  );
}
