import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalAvatar } from "@/components/animals/animal-avatar";
import { Badge, type Tone } from "@/components/ui/badge";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import {
  formatCountdown,
  formatLatestEvent,
  formatPairing,
  getStateKey,
} from "@/domain/breeding/clutch-text";
import { getIncubationProgress, isNearHatch } from "@/domain/breeding/incubation";
import type { CalendarDate, ClutchState } from "@/domain/records";
import { openClutch } from "@/hooks/breeding/clutch-navigation";
import type { ClutchWithParents } from "@/state/breeding/clutch-queries";
import { joinLabelParts } from "@/utils/join-text";

const STATE_TONES: Record<ClutchState, Tone> = {
  mated: "neutral",
  laid: "info",
  incubating: "info",
  hatched: "primary",
  failed: "danger",
};

type ClutchRowProps = {
  clutch: ClutchWithParents;
  today: CalendarDate;
  /** Shows the female's picture and species in place of the egg symbol. */
  showsSpecies?: boolean;
  discSize?: number;
};

export function ClutchRow({ clutch, today, showsSpecies, discSize }: ClutchRowProps): ReactElement {
  const { t } = useTranslation();
  const female = showsSpecies ? clutch.female : undefined;
  const title = formatPairing(clutch);
  const lines = [female?.speciesName, formatLatestEvent(clutch, today)].filter(Boolean);
  const progress = getIncubationProgress(clutch, today);
  const status = progress
    ? formatCountdown(progress.remainingDays)
    : t(`breeding.states.${getStateKey(clutch, clutch.state)}`);

  return (
    <ListRow
      title={title}
      subtitle={lines.join("\n")}
      accessibilityLabel={joinLabelParts([title, ...lines, status])}
      leading={
        female ? (
          <AnimalAvatar animal={female} size={52} />
        ) : (
          <IconDisc name="egg" accent="note" size={discSize} />
        )
      }
      value={
        <Badge label={status} tone={isNearHatch(clutch, today) ? "warning" : STATE_TONES[clutch.state]} />
      }
      onPress={() => openClutch(clutch.id)}
    />
  );
}
