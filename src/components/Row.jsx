import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useLargeText from '../hooks/useLargeText.js';
import { GUTTER } from '../theme/metrics.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/**
 * A list row. `trailing` is inside the row's touch target. `control` is a
 * separate target beside it, or below it with large text.
 */
export default function Row({
  title,
  detail,
  icon,
  tone,
  mono,
  maxTitleLines,
  label,
  onPress,
  trailing = onPress && <Icon name="chevron-right" tone="outline" />,
  control,
  children,
  ...bodyProps
}) {
  const { colors } = useTheme();
  const isStacked = useLargeText() && Boolean(control);
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      <Body
        accessible
        role={onPress ? 'button' : 'group'}
        aria-label={label}
        onPress={onPress && (() => onPress())}
        style={[
          styles.body,
          control && (isStacked ? styles.aboveControl : styles.besideControl),
        ]}
        {...bodyProps}
      >
        {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
        <View style={styles.lines}>
          <Text tone={tone} mono={mono} numberOfLines={maxTitleLines}>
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
  stackedRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  aboveControl: { flexBasis: '100%', paddingBottom: 0 },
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
