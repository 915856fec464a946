import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/ui/button";
import { Card, RowGroup } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { SceneDisc } from "@/components/ui/scene-disc";
import { Section } from "@/components/ui/section";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useSessionState } from "@/hooks/account/use-account";
import { useAccountSettings, type AccountSettings } from "@/hooks/account/use-account-settings";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useLayout } from "@/hooks/ui/use-layout";
import { RECORD_TYPES } from "@/state/database/record-tables";
import { readSyncState } from "@/state/sync/sync-state";

import { SyncNotices, SyncStatusRow } from "./sync-status-row";

function SignedOutContent({ settings }: { settings: AccountSettings }): ReactElement {
  const { t } = useTranslation();
  const { hasExpired } = useSessionState();
  const { hasLargeText } = useLayout();
  const wasSignedIn = useCollectionQuery(RECORD_TYPES, readSyncState).accountId !== null;
  return (
    <>
      {hasExpired && <Notice tone="warning" message={t("account.signedOut.expired")} />}
      <Card>
        <Row gap="md">
          {!hasLargeText && <SceneDisc scene={{ habitat: "rainforest", silhouette: "tortoise" }} size={64} />}
          <Column isFlexible>
            <Text variant="strong">{t("account.signedOut.title")}</Text>
            <Text variant="caption">{t("account.signedOut.message")}</Text>
          </Column>
        </Row>
        <Button label={t("account.signIn")} onPress={() => router.push("/forms/sign-in")} />
      </Card>
      {wasSignedIn && (
        <RowGroup>
          <ListRow
            leading={<IconDisc name="delete" accent="weight" />}
            title={t("account.erase.action")}
            titleColor="danger"
            trailing={null}
            onPress={settings.eraseDevice}
          />
        </RowGroup>
      )}
    </>
  );
}

function SignedInContent({ email, settings }: { email: string; settings: AccountSettings }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconDisc name="account" accent="water" />}
          title={t("account.signedIn")}
          subtitle={email}
        />
        <SyncStatusRow />
      </RowGroup>
      <SyncNotices />
      <RowGroup>
        <ListRow
          leading={<IconDisc name="signOut" accent="note" />}
          title={t("account.signOut.action")}
          trailing={null}
          onPress={settings.signOut}
        />
        <ListRow
          leading={<IconDisc name="delete" accent="weight" />}
          title={t("account.deletion.action")}
          titleColor="danger"
          trailing={settings.isDeleting ? <ActivityIndicator aria-hidden /> : null}
          onPress={settings.deleteAccount}
        />
      </RowGroup>
    </>
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { session } = useSessionState();
  const settings = useAccountSettings();
  return (
    <Section title={t("account.title")}>
      {session ? (
        <SignedInContent email={session.email} settings={settings} />
      ) : (
        <SignedOutContent settings={settings} />
      )}
      {settings.errorMessage && <Notice tone="danger" message={settings.errorMessage} />}
    </Section>
  );
}
