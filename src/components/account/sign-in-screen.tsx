import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormScrollView } from "@/components/ui/form/form-screen";
import { Screen } from "@/components/ui/screen/screen";
import { MAX_FORM_WIDTH } from "@/constants/theme";
import { useAccount, useSessionState } from "@/hooks/account/use-account";
import { closeScreen } from "@/utils/navigation";

import { AccountChoiceStep } from "./account-choice-step";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

function SignInStep(): ReactElement {
  const { pendingSession } = useSessionState();
  const [{ email, isCodeSent }, setProgress] = useState({ email: "", isCodeSent: false });

  if (pendingSession) return <AccountChoiceStep email={pendingSession.email} />;
  if (isCodeSent)
    return <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />;
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(address) => setProgress({ email: address, isCodeSent: true })}
    />
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionState } = useAccount();

  useEffect(
    () =>
      sessionState.subscribe(() => {
        if (sessionState.getValue().session) closeScreen();
      }),
    [sessionState],
  );

  return (
    <Screen variant="sheet" title={t("account.signIn")} maxContentWidth={MAX_FORM_WIDTH}>
      <FormScrollView>
        <SignInStep />
      </FormScrollView>
    </Screen>
  );
}
