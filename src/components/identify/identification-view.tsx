import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CenteredMessage } from "@/components/ui/centered-message";
import { IconDisc } from "@/components/ui/icon";
import { Column, TabletColumns } from "@/components/ui/stack";
import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING } from "@/constants/theme";
import type { FailureReason, Outcome } from "@/hooks/identify/use-identification";
import { useLayout } from "@/hooks/ui/use-layout";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { PhotoTips } from "./photo-tips";
import { SuggestionList, SuggestionListSkeleton } from "./suggestion-list";

const FAILURE_ICONS: Record<FailureReason, IconName> = {
  offline: "offline",
  notSetUp: "settings",
  busy: "clock",
  unreadable: "image",
  unknown: "error",
};

type IdentificationViewProps = {
  photoUri: string;
  outcome: Outcome | undefined;
  onRetry: () => void;
  onClear: () => void;
};

function MessageCard({
  icon,
  textKey,
}: {
  icon: IconName;
  textKey: "noMatch" | `failures.${FailureReason}`;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card role="alert" style={styles.messageCard}>
      <IconDisc name={icon} accent="food" size={44} />
      <CenteredMessage title={t(`identify.${textKey}.title`)} message={t(`identify.${textKey}.message`)} />
    </Card>
  );
}

function OutcomeView({
  outcome,
  onRetry,
}: Pick<IdentificationViewProps, "outcome" | "onRetry">): ReactElement {
  const { t } = useTranslation();
  if (!outcome) return <SuggestionListSkeleton />;
  if ("suggestions" in outcome) {
    const { suggestions } = outcome;
    return suggestions.length > 0 ? (
      <SuggestionList suggestions={suggestions} />
    ) : (
      <MessageCard icon="search" textKey="noMatch" />
    );
  }
  const { failureReason } = outcome;
  return (
    <>
      <MessageCard icon={FAILURE_ICONS[failureReason]} textKey={`failures.${failureReason}`} />
      {failureReason !== "unreadable" && (
        <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
      )}
    </>
  );
}

/** The photo, with the progress, the suggestions or the failure of its identification. */
export function IdentificationView({
  photoUri,
  outcome,
  onRetry,
  onClear,
}: IdentificationViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet, isWide } = useLayout();
  const hasNoMatch = outcome && "suggestions" in outcome && outcome.suggestions.length === 0;
  const tips = (isTablet || hasNoMatch) && <PhotoTips />;
  return (
    <TabletColumns isLandscapeOnly>
      <Column gap="lg">
        <Image
          source={photoUri}
          accessible
          accessibilityLabel={t("identify.yourPhoto")}
          cachePolicy="none"
          contentFit="cover"
          style={styles.photo}
        />
        {isWide && tips}
      </Column>
      <TabletColumns>
        <Column gap="md">
          <OutcomeView outcome={outcome} onRetry={onRetry} />
          <Button
            variant={outcome ? "secondary" : "text"}
            icon={outcome && "camera"}
            label={t(outcome ? "identify.tryAnother" : "common.cancel")}
            onPress={onClear}
          />
        </Column>
        {!isWide && tips}
      </TabletColumns>
    </TabletColumns>
  );
}

const useStyles = createStylesHook((colors) => ({
  photo: {
    width: "100%",
    aspectRatio: 16 / 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceInset,
  },
  messageCard: { alignItems: "center", gap: SPACING.sm },
}));
