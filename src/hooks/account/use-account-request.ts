import { isAxiosError } from "axios";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getProblemCode } from "@/api/account-api";
import { useServices } from "@/services/services";

const EXPLAINED_PROBLEM_CODES = [
  "code_incorrect",
  "code_expired",
  "code_limit_reached",
  "failure_limit_reached",
  "rate_limited",
  "mail_unavailable",
  "unauthorized",
] as const;

type Refusal = (typeof EXPLAINED_PROBLEM_CODES)[number] | "unreachable" | "unexpected";

export type AccountRequest = {
  /** Runs `action`, and turns its failure into `errorMessage`. */
  runRequest: (action: () => Promise<void>) => Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
  clearError: () => void;
};

function classifyRefusal(error: unknown): Refusal {
  const problemCode = EXPLAINED_PROBLEM_CODES.find((code) => code === getProblemCode(error));
  return problemCode ?? (isAxiosError(error) && !error.response ? "unreachable" : "unexpected");
}

export function useAccountRequest(): AccountRequest {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  return {
    async runRequest(action) {
      if (isRunning) return;
      setIsRunning(true);
      setRefusal(null);
      await action().catch((error: unknown) => {
        if (!isAxiosError(error)) crashReporter.reportError(error);
        setRefusal(classifyRefusal(error));
      });
      setIsRunning(false);
    },
    isRunning,
    errorMessage: refusal && t(`account.refusals.${refusal}`),
    clearError: () => setRefusal(null),
  };
}
