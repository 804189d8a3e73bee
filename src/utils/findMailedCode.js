/** The six digits in a mail, or in as much of it as was copied. */
export default function findMailedCode(text) {
  return text.match(/\b\d{3}\s?\d{3}\b/)?.[0];
}
