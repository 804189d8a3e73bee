import { StyleSheet, View } from 'react-native';
import { TARGET } from '../theme/metrics.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

/** An icon and a bold title, above rows. */
export default function Section({ icon, title, detail, action, children }) {
  return (
    <View>
      <View style={styles.head}>
        {icon && <Icon name={icon} />}
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {detail && (
        <Text variant="detail" style={styles.detail}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TARGET,
  },
  title: { flex: 1 },
  detail: { marginBottom: 8 },
});
