/** Whether every typed word stands somewhere in the texts, in any case. */
export default function matchesSearch(typed, ...texts) {
  const haystack = texts.join(' ').toLowerCase();
  const words = typed.toLowerCase().split(/\s+/);
  return words.every(word => haystack.includes(word));
}
