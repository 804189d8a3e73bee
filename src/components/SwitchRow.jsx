import { useTheme } from '@react-navigation/native';
import { StyleSheet, Switch, View } from 'react-native';
import Row from './Row.jsx';

/** The whole row is the switch. The one drawn in it only shows the state. */
export default function SwitchRow({ value, onChange, ...row }) {
  const { colors } = useTheme();
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden inert style={styles.picture}>
          <Switch
            value={value}
            thumbColor={colors.knob}
            activeThumbColor={colors.knob}
            trackColor={{ false: colors.outline, true: colors.primary }}
          />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
