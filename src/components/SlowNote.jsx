import Text from './Text.jsx';

export default function SlowNote() {
  return (
    <Text variant="detail" center aria-live="polite">
      This is taking longer than usual. Still trying…
    </Text>
  );
}
