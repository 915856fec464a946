import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Switch } from "@/components/ui/switch";
import { parseCalendarDate, toClockTime } from "@/domain/calendar-date";
import { useToday } from "@/hooks/database/use-today";
import { useReminderSetting } from "@/hooks/reminders/use-reminder-setting";
import { useSetting } from "@/hooks/settings/use-setting";
import { useServices } from "@/services/services";
import { setSetting } from "@/state/settings";

export function RemindersSection(): ReactElement {
  const { t } = useTranslation();
  const { DateTimeInput, system } = useServices();
  const today = useToday();
  const time = useSetting("reminderTime");
  const { isEnabled, isDenied, setEnabled } = useReminderSetting();

  return (
    <Section title={t("reminders.title")} footnote={t("reminders.footnote")}>
      <RowGroup>
        <ListRow
          title={t("reminders.daily")}
          leading={<IconDisc name="reminder" accent="food" />}
          control={
            <Switch accessibilityLabel={t("reminders.daily")} value={isEnabled} onChange={setEnabled} />
          }
        />
        {isEnabled && (
          <ListRow
            title={t("reminders.time")}
            leading={<IconDisc name="clock" accent="note" />}
            control={
              <View>
                <DateTimeInput
                  mode="time"
                  accessibilityLabel={t("reminders.timeLabel")}
                  value={parseCalendarDate(today, time)}
                  onChange={(date) => setSetting("reminderTime", toClockTime(date))}
                />
              </View>
            }
          />
        )}
      </RowGroup>
      {isDenied && (
        <Notice
          tone="warning"
          message={t("reminders.denied")}
          action={{ label: t("common.openSettings"), onPress: system.openAppSettings }}
        />
      )}
    </Section>
  );
}
