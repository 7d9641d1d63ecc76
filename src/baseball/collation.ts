// Shared, because Hermes on Android constructs a collator for every `localeCompare` call.
const collator = new Intl.Collator();

export const compareText = (a: string, b: string) => collator.compare(a, b);
