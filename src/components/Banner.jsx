import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement.js';
import { RADIUS } from '../theme/metrics.js';
import Button from './Button.jsx';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

const ICONS = {
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
};

export default function Banner({
  tone = 'warning',
  icon = ICONS[tone] ?? 'information-outline',
  title,
  message,
  actions = [],
  maxFontScale,
}) {
  const { colors } = useTheme();
  const isError = tone === 'danger';
  useAnnouncement(isError && (title ?? message));
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.lines}>
        {title && (
          <Text
            variant="detail"
            maxFontSizeMultiplier={maxFontScale}
            tone={tone}
            bold
          >
            {title}
          </Text>
        )}
        {message && (
          <Text
            variant="detail"
            maxFontSizeMultiplier={maxFontScale}
            tone="text"
          >
            {message}
          </Text>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.title} kind="plain" tone={tone} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.large,
  },
  lines: { flex: 1, gap: 2 },
  // Lines the buttons' words up with the text above them.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -12,
    marginBottom: -8,
  },
});
