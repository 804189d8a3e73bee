import Text from './Text.jsx';

const MAX_LARGE_TITLE_LENGTH = 32;

/** A monospaced screen title, in a smaller size if `name` would fill a small screen. */
export default function NameTitle({ name }) {
  const variant = name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <Text mono variant={variant} maxFontSizeMultiplier={1.4}>
      {name}
    </Text>
  );
}
