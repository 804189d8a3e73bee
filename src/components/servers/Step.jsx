import { StyleSheet, View } from 'react-native';
import Section from '../Section.jsx';

/** One thing to do on a server, with what to copy for it. */
export default function Step({ children, ...head }) {
  return (
    <Section {...head}>
      <View style={styles.panels}>{children}</View>
    </Section>
  );
}

const styles = StyleSheet.create({ panels: { gap: 8 } });
