import { normalizeSearchText } from "../search-text";

it.each([
  ["Günther’s", "gunthers"],
  ["Böhme", "bohme"],
  ["Weiß", "weiss"],
  ["  Blue-tongued   (Skink) ", "blue tongued skink"],
])("normalizes %j to %j", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
