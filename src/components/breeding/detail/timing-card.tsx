import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatCountdown, getStateKey } from "@/domain/breeding/clutch-text";
import { getIncubationProgress } from "@/domain/breeding/incubation";
import { countCalendarDays } from "@/domain/calendar-date";
import type { CalendarDate, Clutch } from "@/domain/records";
import { openClutchForm } from "@/hooks/breeding/clutch-navigation";
import { formatShortDate } from "@/utils/format-date";
import { joinTextParts } from "@/utils/join-text";

import { IncubationBar } from "../incubation-bar";

type HeadlineCardProps = PropsWithChildren<{
  label: string;
  headline: string;
  date?: string;
  caption?: string;
}>;

function HeadlineCard({ label, headline, date, caption, children }: HeadlineCardProps): ReactElement {
  return (
    <Card>
      <Column gap="sm">
        <Text variant="label">{label}</Text>
        <Row isSpread wraps>
          <Text variant="display">{headline}</Text>
          {date ? <Text variant="figure">{date}</Text> : null}
        </Row>
        {children}
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Column>
    </Card>
  );
}

/** The countdown to the hatch, the result after it, or the time since mating before there are eggs. */
export function TimingCard({ clutch, today }: { clutch: Clutch; today: CalendarDate }): ReactElement | null {
  const { t } = useTranslation();
  const { matedOn, laidOn, hatchedOn, hatchlingCount, expectedHatch } = clutch;
  const progress = getIncubationProgress(clutch, today);

  if (progress) {
    const headline = formatCountdown(progress.remainingDays);
    const date = formatShortDate(progress.expectedHatch, today);
    const caption = t("breeding.countdown.day", progress);
    return (
      <Touchable
        accessibilityLabel={t("breeding.detail.editExpectedHatch", {
          summary: [headline, date, caption].join(", "),
        })}
        onPress={() => openClutchForm(clutch.id, clutch.state === "laid" ? "laid" : "incubating")}
      >
        <HeadlineCard
          label={t("breeding.detail.expectedHatch")}
          headline={headline}
          date={date}
          caption={caption}
        >
          <IncubationBar progress={progress} />
        </HeadlineCard>
      </Touchable>
    );
  }

  if (hatchedOn !== null) {
    const date = formatShortDate(hatchedOn, today);
    const duration = t("common.days", { count: countCalendarDays(laidOn ?? matedOn, hatchedOn) });
    return (
      <HeadlineCard
        label={t(`breeding.states.${getStateKey(clutch, "hatched")}`)}
        headline={hatchlingCount === null ? date : t("breeding.young", { count: hatchlingCount })}
        date={hatchlingCount === null ? undefined : date}
        caption={joinTextParts([
          t(clutch.isLiveBirth ? "breeding.detail.bornAfter" : "breeding.detail.incubatedFor", { duration }),
          expectedHatch && t("breeding.detail.expectedOn", { date: formatShortDate(expectedHatch, today) }),
        ])}
      />
    );
  }

  if (clutch.state === "failed") return null;
  const dayCount = countCalendarDays(matedOn, today);
  return (
    <HeadlineCard
      label={t(dayCount > 0 ? "breeding.detail.sinceMating" : "breeding.states.mated")}
      headline={dayCount > 0 ? t("common.days", { count: dayCount }) : t("common.today")}
      date={formatShortDate(matedOn, today)}
    />
  );
}
