import { chunk } from "es-toolkit/array/chunk";
import { range } from "es-toolkit/math/range";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Clutch } from "@/domain/records";
import { openClutchForm } from "@/hooks/breeding/clutch-navigation";
import { useLayout } from "@/hooks/ui/use-layout";
import { useColors } from "@/hooks/ui/use-theme";
import { joinTextParts } from "@/utils/join-text";

/** A larger clutch, such as spawn, shows only its figures. */
const MAX_DRAWN_EGG_COUNT = 60;
const MAX_FULL_SIZE_EGG_COUNT = 16;
const EGG_PATH = "M16 1C24 1 31 14 31 25C31 34 24.5 41 16 41S1 34 1 25C1 14 8 1 16 1Z";
const HATCHED_EGG_PATH =
  "M2 19L7 24L11 17L16 24L21 16L25 23L30 19Q31 22 31 25C31 34 24.5 41 16 41S1 34 1 25Q1 22 2 19Z";

/** Shells keep their colors in both color schemes. */
const SHELL_COLORS = {
  intact: { fill: "#F1E4C0", stroke: "#C9A55C" },
  hatched: { fill: "#DCE9C4", stroke: "#8FAE63" },
};

type EggKind = "intact" | "hatched" | "infertile";

function Egg({ kind }: { kind: EggKind }): ReactElement {
  const colors = useColors();
  const paint =
    kind === "infertile"
      ? { fill: "none", stroke: colors.textSecondary, strokeDasharray: "3 3" }
      : SHELL_COLORS[kind];
  return (
    <View style={styles.egg}>
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 32 42">
        <Path
          d={kind === "hatched" ? HATCHED_EGG_PATH : EGG_PATH}
          {...paint}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function getColumnCount(eggCount: number, isTablet: boolean): number {
  if (eggCount <= MAX_FULL_SIZE_EGG_COUNT) return 8;
  return isTablet ? 20 : 12;
}

export function EggsCard({ clutch }: { clutch: Clutch }): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { eggCount, fertileCount, hatchlingCount } = clutch;
  if (eggCount === null) return null;

  const summary =
    fertileCount === null
      ? t("breeding.eggs", { count: eggCount })
      : t("breeding.detail.fertileOfEggs", { fertileCount, eggCount });
  const caption = fertileCount === null && t("breeding.detail.fertileUnknown");
  const columnCount = getColumnCount(eggCount, isTablet);

  function getEggKind(index: number): EggKind {
    if (index < (hatchlingCount ?? 0)) return "hatched";
    return fertileCount !== null && index >= fertileCount ? "infertile" : "intact";
  }

  return (
    <Touchable
      accessibilityLabel={t("breeding.detail.editEggs", { summary: joinTextParts([summary, caption]) })}
      onPress={() => openClutchForm(clutch.id, "laid")}
    >
      <Card>
        <Row isSpread wraps>
          <Text variant="label">{t("breeding.detail.eggs")}</Text>
          <Text variant="figure">{summary}</Text>
        </Row>
        {eggCount <= MAX_DRAWN_EGG_COUNT && (
          <Column gap="sm">
            {chunk(range(eggCount), columnCount).map((indexes) => (
              <View key={indexes[0]} style={styles.row}>
                {indexes.map((index) => (
                  <View key={index} style={{ width: `${100 / columnCount}%` }}>
                    <Egg kind={getEggKind(index)} />
                  </View>
                ))}
              </View>
            ))}
          </Column>
        )}
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  egg: { width: "80%", aspectRatio: 32 / 42, alignSelf: "center" },
});
