/**
 * Puts a fresh first page on top of the rows that were read before it. If the
 * two no longer touch, the older rows go: a log must never hide a gap.
 */
export default function joinLogPages(first, earlier) {
  const seamId = first.logs.at(-1)?.id;
  const seam = earlier?.logs.findIndex(({ id }) => id === seamId) ?? -1;
  if (seam === -1 || first.nextCursor === null) {
    return first;
  }
  return {
    logs: [...first.logs, ...earlier.logs.slice(seam + 1)],
    nextCursor: earlier.nextCursor,
  };
}
