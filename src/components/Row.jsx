import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme/metrics.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/**
 * One line of a list. `trailing` is part of the row's own target; `control` is
 * a separate one beside it. The row reaches into the gutter to show a press.
 */
export default function Row({
  title,
  detail,
  icon,
  tone,
  mono,
  label,
  onPress,
  trailing = onPress && <Icon name="chevron-right" tone="outline" />,
  control,
  children,
  ...target
}) {
  const { colors } = useTheme();
  const Body = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Body
        accessible
        role={onPress ? 'button' : 'group'}
        aria-label={label}
        onPress={onPress && (() => onPress())}
        style={[styles.body, control && styles.besideControl]}
        {...target}
      >
        {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
        <View style={styles.lines}>
          <Text tone={tone} mono={mono}>
            {title}
          </Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
          {children}
        </View>
        {trailing}
      </Body>
      {control && <View style={styles.control}>{control}</View>}
      <View style={[styles.hairline, { backgroundColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -GUTTER,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  besideControl: { paddingRight: 4 },
  lines: { flex: 1, gap: 2 },
  control: { marginRight: GUTTER / 2 },
  hairline: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
  },
});
