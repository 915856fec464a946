import { router, type Href } from "expo-router";
import type { ReactElement } from "react";

import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { IconName } from "@/constants/icons";
import type { Accent } from "@/constants/theme";

type NavigationRowProps = { href: Href; icon: IconName; accent: Accent; title: string; subtitle?: string };

export function NavigationRow({ href, icon, accent, ...text }: NavigationRowProps): ReactElement {
  return (
    <ListRow {...text} leading={<IconDisc name={icon} accent={accent} />} onPress={() => router.push(href)} />
  );
}
