const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** Orders by `name` in the device's locale, with numbers by value: "Tub 2" before "Tub 10". */
export function compareNames(first: { name: string }, second: { name: string }): number {
  return NAME_COLLATOR.compare(first.name, second.name);
}
