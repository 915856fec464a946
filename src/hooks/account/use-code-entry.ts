import { useEffect, useState } from "react";

import { CODE_DIGIT_COUNT, extractCodeDigits } from "@/domain/sign-in-rules";

import { useAccount } from "./use-account";
import { useAccountRequest } from "./use-account-request";

const RESEND_DELAY_SECONDS = 30;

type CodeEntry = {
  code: string;
  /** Submits the code as soon as it is complete. */
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
  resendDelaySeconds: number;
  wasResent: boolean;
  isVerifying: boolean;
  isResending: boolean;
  errorMessage: string | null;
};

/** Counts down by the clock, because timers pause while the keeper is in the mail app. */
function useCountdown(seconds: number): { remainingSeconds: number; restartCountdown: () => void } {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / 1000));
  const isRunning = elapsedSeconds < seconds;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return {
    remainingSeconds: isRunning ? seconds - elapsedSeconds : 0,
    restartCountdown: () => setStartTime(Date.now()),
  };
}

export function useCodeEntry(email: string): CodeEntry {
  const account = useAccount();
  const verification = useAccountRequest();
  const resending = useAccountRequest();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState("");
  const [wasResent, setWasResent] = useState(false);

  function verifyCode(digits: string): void {
    if (digits.length < CODE_DIGIT_COUNT) return;
    setWasResent(false);
    resending.clearError();
    void verification.runRequest(async () => void (await account.signIn(email, digits)));
  }

  return {
    code,
    changeCode(text) {
      const digits = extractCodeDigits(text);
      if (digits === code) return;
      setCode(digits);
      verification.clearError();
      verifyCode(digits);
    },
    submitCode: () => verifyCode(code),
    resendCode() {
      verification.clearError();
      void resending.runRequest(async () => {
        await account.requestCode(email);
        setCode("");
        setWasResent(true);
        restartCountdown();
      });
    },
    resendDelaySeconds: remainingSeconds,
    wasResent,
    isVerifying: verification.isRunning,
    isResending: resending.isRunning,
    errorMessage: verification.errorMessage ?? resending.errorMessage,
  };
}
