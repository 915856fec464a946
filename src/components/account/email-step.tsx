import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/form/text-field";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { emailFormRule } from "@/domain/sign-in-rules";
import { useAccount } from "@/hooks/account/use-account";
import { useAccountRequest } from "@/hooks/account/use-account-request";

import { SignInHeading } from "./sign-in-heading";

type EmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { runRequest, isRunning, errorMessage } = useAccountRequest();
  const form = useForm({ resolver: zodResolver(emailFormRule), defaultValues: { email: initialEmail } });
  const submitEmail = form.handleSubmit(({ email }) =>
    runRequest(async () => {
      await account.requestCode(email);
      onCodeSent(email);
    }),
  );

  return (
    <>
      <SignInHeading
        scene={{ habitat: "rainforest", silhouette: "tortoise" }}
        title={t("account.email.title")}
        message={t("account.email.message")}
      />
      <TextField
        control={form.control}
        name="email"
        label={t("account.email.label")}
        placeholder={t("account.email.placeholder")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void submitEmail()}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={t("account.email.submit")}
        icon="mail"
        isLoading={isRunning}
        onPress={() => void submitEmail()}
      />
      <Text variant="caption" isCentered>
        {t("account.email.privacy")}
      </Text>
    </>
  );
}
