import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useServices } from "@/services/services";

export function ExternalLinkRow({
  url,
  ...text
}: {
  url: string;
  title: string;
  subtitle?: string;
}): ReactElement {
  const { system } = useServices();
  return (
    <ListRow
      {...text}
      role="link"
      trailing={<Icon name="externalLink" size={16} color="textSecondary" />}
      onPress={() => system.openUrl(url)}
    />
  );
}
