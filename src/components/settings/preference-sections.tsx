import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RowGroup } from "@/components/ui/card";
import type { Option } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/theme";
import type { Units } from "@/domain/units";
import { useSetting } from "@/hooks/settings/use-setting";
import { setSetting, type Settings } from "@/state/settings";

type PreferenceRowProps<Key extends keyof Settings> = {
  settingKey: Key;
  icon: IconName;
  label: string;
  options: Option<Settings[Key]>[];
};

function PreferenceRow<Key extends keyof Settings>({
  settingKey,
  icon,
  label,
  options,
}: PreferenceRowProps<Key>): ReactElement {
  const value = useSetting(settingKey);
  return (
    <Row wraps isSpread style={styles.row}>
      <Row gap="md">
        <Icon name={icon} color="textSecondary" />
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
          label={t("settings.units.temperature")}
          options={createOptions(["celsius", "fahrenheit"])}
        />
        <PreferenceRow
          settingKey="lengthUnit"
          icon="length"
          label={t("settings.units.length")}
          options={createOptions(["cm", "in"])}
        />
        <PreferenceRow
          settingKey="weightUnit"
          icon="weight"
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
          label={t("settings.appearance.theme")}
          options={options}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.sm },
});
