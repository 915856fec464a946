/** The value of a cell under each convention, such as a date order, in which the cell is valid. */
export type Readings<Convention extends string, Value> = Partial<Record<Convention, Value>>;

/** A cell whose value depends on a convention that the file does not determine. */
export type Ambiguity<Convention extends string, Value> = {
  text: string;
  options: { convention: Convention; value: Value }[];
};

export type ConventionResolver<Convention extends string, Value> = {
  ambiguity: Ambiguity<Convention, Value> | null;
  /** Returns null for an invalid cell, and undefined for one that needs the missing answer. */
  readValue: (text: string) => Value | null | undefined;
};

type ResolverOptions<Convention extends string, Value> = {
  texts: readonly string[];
  conventions: readonly Convention[];
  listReadings: (text: string) => Readings<Convention, Value>;
  answer: Convention | undefined;
};

/** Finds the convention in which all of `texts` are valid. When that leaves a value open, `answer` decides. */
export function resolveConvention<Convention extends string, Value extends string | number>({
  texts,
  conventions,
  listReadings,
  answer,
}: ResolverOptions<Convention, Value>): ConventionResolver<Convention, Value> {
  const readingsByText = new Map(
    [...new Set(texts)]
      .map((text) => [text, listReadings(text)] as const)
      .filter(([, readings]) => Object.keys(readings).length > 0),
  );
  const allReadings = [...readingsByText.values()];
  const consistentConventions = conventions.filter((convention) =>
    allReadings.every((readings) => convention in readings),
  );
  // A file that contradicts itself gives no evidence.
  const candidates = consistentConventions.length > 0 ? consistentConventions : conventions;

  const listOptions = (text: string): Ambiguity<Convention, Value>["options"] =>
    candidates.flatMap((convention) => {
      const value = readingsByText.get(text)?.[convention];
      return value === undefined ? [] : [{ convention, value }];
    });
  const countValues = (text: string): number => new Set(listOptions(text).map(({ value }) => value)).size;
  const ambiguousTexts = [...readingsByText.keys()].filter((text) => countValues(text) > 1);
  const exampleText =
    ambiguousTexts.find((text) => countValues(text) === candidates.length) ?? ambiguousTexts[0];

  return {
    ambiguity: exampleText === undefined ? null : { text: exampleText, options: listOptions(exampleText) },
    readValue(text) {
      const options = listOptions(text);
      const firstValue = options[0]?.value ?? null;
      if (options.every(({ value }) => value === firstValue)) return firstValue;
      return answer && (readingsByText.get(text)?.[answer] ?? null);
    },
  };
}
