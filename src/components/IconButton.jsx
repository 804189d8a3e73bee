import { StyleSheet } from 'react-native';
import { TARGET } from '../theme/metrics.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

export default function IconButton({ icon, label, tone, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={24} tone={props.disabled ? 'outline' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET / 2,
  },
});
