import { StyleSheet, View } from 'react-native';
import Button from './Button.jsx';
import Emblem from './Emblem.jsx';
import Text from './Text.jsx';

/** Stands in for a list that is empty or failed, and says what to do next. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.state}>
      <Emblem icon={icon} tone={tone} />
      <Text variant="heading" center>
        {title}
      </Text>
      {message && (
        <Text variant="detail" center style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button kind="outline" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 24,
  },
  message: { maxWidth: 280 },
  action: { marginTop: 12, paddingHorizontal: 24 },
});
