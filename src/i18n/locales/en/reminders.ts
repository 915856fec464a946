export const reminders = {
  title: "Reminders",
  daily: "Daily reminder",
  time: "Time",
  timeLabel: "Reminder time",
  footnote: "One notification a day, and only when care is due.",
  denied: "Notifications are turned off for Scute, so it cannot remind you.",
  message: {
    title_one: "{{count}} care task due",
    title_other: "{{count}} care tasks due",
    kindCount: "{{kind}}: {{count}}",
  },
} as const;
