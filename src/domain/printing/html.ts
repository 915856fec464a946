import { escape } from "es-toolkit/string/escape";

/** Markup that `html` inserts unchanged. */
export type Html = { readonly markup: string };

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return "";
  if (typeof value !== "object") return escape(String(value));
  return "markup" in value ? value.markup : value.map(serializeValue).join("");
}

/** A template tag that escapes `& < > " '` in every interpolated string, so that a user's text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + serializeValue(values[index])).join("") };
}
