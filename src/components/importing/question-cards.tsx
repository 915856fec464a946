import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip";
import { IconDisc } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import type { Ambiguity } from "@/domain/importing/conventions";
import type { Answers, Questions } from "@/domain/importing/sheet-conventions";
import { formatDate } from "@/utils/format-date";
import { formatNumberInput } from "@/utils/format-number";

type QuestionCardProps<Convention extends string, Value> = {
  name: keyof Questions;
  ambiguity: Ambiguity<Convention, Value> | null;
  answer: Convention | undefined;
  formatValue: (value: Value) => string;
  onAnswer: (answer: Convention | undefined) => void;
};

function QuestionCard<Convention extends string, Value>({
  name,
  ambiguity,
  answer,
  formatValue,
  onAnswer,
}: QuestionCardProps<Convention, Value>): ReactElement | null {
  const { t } = useTranslation();
  if (!ambiguity) return null;
  const title = t(`importing.questions.${name}.title`, { text: ambiguity.text });
  return (
    <Card>
      <Row gap="md">
        <IconDisc
          name={name === "dateOrder" ? "calendar" : "weight"}
          accent={name === "dateOrder" ? "water" : "weight"}
        />
        <Column isFlexible>
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="caption">{t(`importing.questions.${name}.hint`)}</Text>
        </Column>
      </Row>
      <ChipGroup<Convention | undefined>
        accessibilityLabel={title}
        options={ambiguity.options.map(({ convention, value }) => ({
          value: convention,
          label: formatValue(value),
        }))}
        value={answer}
        onChange={onAnswer}
        isOnCard
      />
    </Card>
  );
}

type QuestionCardsProps = { questions: Questions; answers: Answers; onAnswer: (answers: Answers) => void };

/** Each question offers the values that one cell could have, in place of the name of a format. */
export function QuestionCards({ questions, answers, onAnswer }: QuestionCardsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <QuestionCard
        name="dateOrder"
        ambiguity={questions.dateOrder}
        answer={answers.dateOrder}
        formatValue={(date) => formatDate(date)}
        onAnswer={(dateOrder) => onAnswer({ dateOrder })}
      />
      <QuestionCard
        name="weightUnit"
        ambiguity={questions.weightUnit}
        answer={answers.weightUnit}
        formatValue={(text) => text}
        onAnswer={(weightUnit) => onAnswer({ weightUnit })}
      />
      <QuestionCard
        name="decimalSeparator"
        ambiguity={questions.decimalSeparator}
        answer={answers.decimalSeparator}
        formatValue={(grams) => `${formatNumberInput(grams, 2)} ${t("common.units.g")}`}
        onAnswer={(decimalSeparator) => onAnswer({ decimalSeparator })}
      />
    </>
  );
}
