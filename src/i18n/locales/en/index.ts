import { about } from "./about";
import { account } from "./account";
import { animals } from "./animals";
import { backup } from "./backup";
import { breeding } from "./breeding";
import { collection } from "./collection";
import { common } from "./common";
import { guides } from "./guides";
import { identify } from "./identify";
import { importing } from "./importing";
import { labels } from "./labels";
import { photos } from "./photos";
import { printing } from "./printing";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { today } from "./today";
import { validation } from "./validation";

export const en = {
  about,
  account,
  animals,
  backup,
  breeding,
  collection,
  common,
  guides,
  identify,
  importing,
  labels,
  photos,
  printing,
  reminders,
  settings,
  today,
  validation,
};
