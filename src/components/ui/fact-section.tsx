import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Accent } from "@/constants/theme";

import { RowGroup } from "./card";
import { IconDisc } from "./icon";
import { ListRow } from "./list-row";
import { Section } from "./section";

export type Fact = { icon: IconName; accent: Accent; title: string; text: string };

/** A titled card of explanations, each beside a colored disc. */
export function FactSection({
  facts,
  ...section
}: {
  title: string;
  footnote?: string;
  facts: Fact[];
}): ReactElement {
  return (
    <Section {...section}>
      <RowGroup>
        {facts.map(({ icon, accent, title, text }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={text}
            leading={
              <View style={{ alignSelf: "flex-start" }}>
                <IconDisc name={icon} accent={accent} />
              </View>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
