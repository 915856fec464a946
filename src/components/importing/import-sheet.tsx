import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen/screen";
import { MAX_FORM_WIDTH } from "@/constants/theme";

/** The frame of every step of an import. */
export function ImportSheet(props: PropsWithChildren<{ footer?: ReactNode }>): ReactElement {
  const { t } = useTranslation();
  return <Screen variant="sheet" title={t("importing.title")} maxContentWidth={MAX_FORM_WIDTH} {...props} />;
}
