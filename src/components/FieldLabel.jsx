import Text from './Text.jsx';

/** Hidden from screen readers, because the control below has the same label. */
export default function FieldLabel({ children }) {
  return (
    <Text aria-hidden variant="detail" tone="text" bold>
      {children}
    </Text>
  );
}
