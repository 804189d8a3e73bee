import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Icon from './Icon.jsx';

const SIZE = 72;

/** A large icon on a soft disc. */
export default function Emblem({ icon, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon name={icon} size={SIZE / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
  },
});
