/** `1 server`, `3 servers`. */
export default function countOf(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
