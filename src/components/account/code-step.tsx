import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { CODE_DIGIT_COUNT } from "@/domain/sign-in-rules";
import { useCodeEntry } from "@/hooks/account/use-code-entry";

import { CodeInput } from "./code-input";
import { SignInHeading } from "./sign-in-heading";

type CodeStepProps = { email: string; onChangeEmail: () => void };

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const entry = useCodeEntry(email);
  return (
    <>
      <SignInHeading
        scene={{ habitat: "desert", silhouette: "gecko" }}
        title={t("account.code.title")}
        message={t("account.code.message", { email })}
      />
      <CodeInput
        label={t("account.code.label")}
        code={entry.code}
        hasError={entry.errorMessage !== null}
        onChangeText={entry.changeCode}
      />
      {entry.errorMessage && <Notice tone="danger" message={entry.errorMessage} />}
      {entry.wasResent && <Notice tone="primary" message={t("account.code.resent")} />}
      <Button
        label={t("account.signIn")}
        isDisabled={entry.code.length < CODE_DIGIT_COUNT}
        isLoading={entry.isVerifying}
        onPress={entry.submitCode}
      />
      <Column>
        {entry.resendDelaySeconds > 0 ? (
          <Text variant="caption" isCentered style={{ paddingVertical: SPACING.md }}>
            {t("account.code.resendIn", { seconds: entry.resendDelaySeconds })}
          </Text>
        ) : (
          <Button
            variant="text"
            label={t("account.code.resend")}
            isLoading={entry.isResending}
            onPress={entry.resendCode}
          />
        )}
        <Button variant="text" label={t("account.code.changeEmail")} onPress={onChangeEmail} />
      </Column>
    </>
  );
}
