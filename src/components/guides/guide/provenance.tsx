import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Provenance, SourceType } from "@/api/generated-types";
import { Badge, type Tone } from "@/components/ui/badge";
import { Text, type TextProps } from "@/components/ui/text";
import { formatGuideText } from "@/domain/guides/guide-text";
import { useUnits } from "@/hooks/settings/use-units";

export const SOURCE_TYPE_TONES: Record<SourceType, Tone> = {
  published: "primary",
  derived: "info",
  estimate: "warning",
};

export function ProvenanceBadge({
  provenance: { sourceType, sourceNumber },
}: {
  provenance: Provenance;
}): ReactElement {
  const { t } = useTranslation();
  const label =
    sourceType === "published" && sourceNumber !== null
      ? t("guides.provenance.source", { sourceNumber })
      : t(`guides.provenance.${sourceType}`);
  return <Badge tone={SOURCE_TYPE_TONES[sourceType]} label={label} />;
}

/** The rule or related species that a derived figure comes from. */
export function ProvenanceNote({
  provenance: { note, sourceNumber },
}: {
  provenance: Provenance;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!note) return null;
  const sentence = note.replace(/\.$/, "");
  return (
    <GuideText
      variant="caption"
      text={
        sourceNumber === null
          ? `${sentence}.`
          : t("guides.provenance.noteWithSource", { note: sentence, sourceNumber })
      }
    />
  );
}

/** Text from a guide, with its metric figures also given in the keeper's units. */
export function GuideText({ text, ...props }: TextProps & { text: string }): ReactElement {
  return <Text {...props}>{formatGuideText(text, useUnits())}</Text>;
}
