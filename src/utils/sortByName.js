const collator = new Intl.Collator(undefined, { numeric: true });

/** Returns a sorted copy of `items`, with `web-2` before `web-10`. */
export default function sortByName(items) {
  return [...items].sort((a, b) => collator.compare(a.name, b.name));
}
