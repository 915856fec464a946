import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RowGroup } from "@/components/ui/card";
import type { Option } from "@/components/ui/chip";
import { IconDisc } from "@/components/ui/icon";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { SPACING, type Accent } from "@/constants/theme";
import type { Units } from "@/domain/units";
import { useSetting } from "@/hooks/settings/use-setting";
import { useLayout } from "@/hooks/ui/use-layout";
import { setSetting, type Settings } from "@/state/settings";

type PreferenceRowProps<Key extends keyof Settings> = {
  settingKey: Key;
  icon: IconName;
  accent: Accent;
  label: string;
  options: Option<Settings[Key]>[];
};

function PreferenceRow<Key extends keyof Settings>({
  settingKey,
  icon,
  accent,
  label,
  options,
}: PreferenceRowProps<Key>): ReactElement {
  const value = useSetting(settingKey);
  const { hasLargeText } = useLayout();
  return (
    <Row wraps={!hasLargeText} isSpread style={[styles.row, hasLargeText && styles.stackedRow]}>
      <Row gap="md">
        <IconDisc name={icon} accent={accent} />
        <Text variant="strong">{label}</Text>
      </Row>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={value}
        onChange={(nextValue) => setSetting(settingKey, nextValue)}
      />
    </Row>
  );
}

export function UnitsSection(): ReactElement {
  const { t } = useTranslation();

  function createOptions<Unit extends Units[keyof Units]>(units: Unit[]): Option<Unit>[] {
    return units.map((value) => ({ value, label: t(`common.units.${value as Units[keyof Units]}`) }));
  }

  return (
    <Section title={t("settings.units.title")}>
      <RowGroup>
        <PreferenceRow
          settingKey="temperatureUnit"
          icon="temperature"
          accent="refused"
          label={t("settings.units.temperature")}
          options={createOptions(["celsius", "fahrenheit"])}
        />
        <PreferenceRow
          settingKey="lengthUnit"
          icon="length"
          accent="misting"
          label={t("settings.units.length")}
          options={createOptions(["cm", "in"])}
        />
        <PreferenceRow
          settingKey="weightUnit"
          icon="weight"
          accent="weight"
          label={t("settings.units.weight")}
          options={createOptions(["g", "oz"])}
        />
      </RowGroup>
    </Section>
  );
}

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const options = (["system", "light", "dark"] as const).map((value) => ({
    value,
    label: t(`settings.appearance.${value}`),
  }));
  return (
    <Section title={t("settings.appearance.title")}>
      <RowGroup>
        <PreferenceRow
          settingKey="appearance"
          icon="appearance"
          accent="shed"
          label={t("settings.appearance.theme")}
          options={options}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.sm },
  stackedRow: { flexDirection: "column", alignItems: "stretch", paddingVertical: SPACING.md },
});
