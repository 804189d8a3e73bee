import { StyleSheet, View } from 'react-native';
import CopyButton from '../CopyButton.jsx';
import Text from '../Text.jsx';

/** Wraps only between arguments: a break after a hyphen would be retyped as a space. */
export default function CopyableCommand({ command, label }) {
  return (
    <CopyButton label={`${label}: ${command}`} text={command}>
      <View style={styles.command}>
        {command.split(' ').map((argument, index) => (
          <Text
            key={index}
            variant="detail"
            tone="text"
            mono
            maxFontSizeMultiplier={1.5}
            style={styles.argument}
          >
            {argument}
          </Text>
        ))}
      </View>
    </CopyButton>
  );
}

const styles = StyleSheet.create({
  command: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 9 },
  argument: { maxWidth: '100%' },
});
