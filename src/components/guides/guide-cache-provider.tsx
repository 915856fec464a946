import { QueryClientProvider } from "@tanstack/react-query";
import { useState, type PropsWithChildren, type ReactElement } from "react";

import { createQueryClient } from "@/state/guides/guide-queries";

export function GuideCacheProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
