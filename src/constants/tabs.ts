/** Each name is also the tab's route group, root route, icon and title key. */
export const TAB_NAMES = ["guides", "today", "collection", "identify", "settings"] as const;
