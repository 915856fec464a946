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

type Failure = (typeof EXPLAINED_PROBLEM_CODES)[number] | "unreachable" | "unexpected";

export type AccountRequest = {
  /** Runs `action`, and turns its failure into `errorMessage`. */
  runRequest: (action: () => Promise<void>) => Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
  clearError: () => void;
};

function classifyFailure(error: unknown): Failure {
  const problemCode = EXPLAINED_PROBLEM_CODES.find((code) => code === getProblemCode(error));
  return problemCode ?? (isAxiosError(error) && !error.response ? "unreachable" : "unexpected");
}

export function useAccountRequest(): AccountRequest {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  return {
    async runRequest(action) {
      if (isRunning) return;
      setIsRunning(true);
      setFailure(null);
      await action().catch((error: unknown) => {
        if (!isAxiosError(error)) crashReporter.reportError(error);
        setFailure(classifyFailure(error));
      });
      setIsRunning(false);
    },
    isRunning,
    errorMessage: failure && t(`account.failures.${failure}`),
    clearError: () => setFailure(null),
  };
}
