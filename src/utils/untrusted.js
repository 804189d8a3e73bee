const MAX_LENGTH = 64;

// Controls, direction marks, and all that takes no room or passes for a space.
const HIDDEN = /(?! )[\p{C}\p{Z}\p{Default_Ignorable_Code_Point}\u2800]/gu;

const spellOut = character => {
  const hex = character.codePointAt(0).toString(16).toUpperCase();
  return `<U+${hex.padStart(4, '0')}>`;
};

/** Text from a server, cut short, in which nothing can hide or reorder. */
export default function untrusted(text) {
  const characters = [...(text ?? '').replace(HIDDEN, spellOut)];
  const ending = characters.length > MAX_LENGTH ? '…' : '';
  return characters.slice(0, MAX_LENGTH).join('') + ending;
}
