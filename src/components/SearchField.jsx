import { useTheme } from '@react-navigation/native';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, TARGET } from '../theme/metrics.js';
import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';

/** A shorter list is quicker to read than to search. */
export const MIN_SEARCHABLE_COUNT = 9;

export default function SearchField({ label, value, onChange }) {
  const { colors, dark } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" size={20} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          tone="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: RADIUS.small,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
