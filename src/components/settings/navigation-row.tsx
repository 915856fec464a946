import { router, type Href } from "expo-router";
import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { IconName } from "@/constants/icons";

type NavigationRowProps = { href: Href; icon: IconName; title: string; subtitle?: string };

export function NavigationRow({ href, icon, ...text }: NavigationRowProps): ReactElement {
  return (
    <ListRow
      {...text}
      leading={<Icon name={icon} color="textSecondary" />}
      onPress={() => router.push(href)}
    />
  );
}
