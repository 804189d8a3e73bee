import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics.js';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

function RadioRow({ option, checked, ...target }) {
  const tone = checked && !target.disabled ? 'primary' : 'outline';
  return (
    <Row
      title={option.label}
      detail={option.detail}
      icon={option.icon}
      trailing={
        <Icon
          name={checked ? 'radiobox-marked' : 'radiobox-blank'}
          tone={tone}
        />
      }
      {...target}
    />
  );
}

function Segment({ option, checked, ...target }) {
  const { colors } = useTheme();
  const ink = checked ? 'onPrimary' : 'text';
  const icon = checked ? 'check' : option.icon;
  return (
    <Touchable
      pressedStyle={styles.pressed}
      style={[styles.segment, checked && { backgroundColor: colors.primary }]}
      {...target}
    >
      {icon && <Icon name={icon} size={16} tone={ink} />}
      <Text variant="detail" tone={ink} bold>
        {option.label}
      </Text>
    </Touchable>
  );
}

/** One of a few: radio rows if the options have details, otherwise segments. */
export default function Choice({ label, options, value, onChange, disabled }) {
  const { colors } = useTheme();
  const asRows = options.some(option => option.detail);
  const Option = asRows ? RadioRow : Segment;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={!asRows && [styles.segments, { backgroundColor: colors.surface }]}
    >
      {options.map(option => (
        <Option
          key={option.value}
          option={option}
          checked={option.value === value}
          role="radio"
          aria-checked={option.value === value}
          disabled={disabled}
          onPress={() => option.value !== value && onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: RADIUS.large,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: RADIUS.small,
  },
  pressed: { opacity: 0.6 },
});
