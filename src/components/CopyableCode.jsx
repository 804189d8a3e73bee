import { StyleSheet } from 'react-native';
import CopyButton from './CopyButton.jsx';
import Text from './Text.jsx';

export default function CopyableCode({ code, label, copyText = code }) {
  return (
    <CopyButton label={`${label}: ${code}`} text={copyText}>
      <Text variant="code" style={styles.code}>
        {code}
      </Text>
    </CopyButton>
  );
}

const styles = StyleSheet.create({ code: { flexShrink: 1 } });
