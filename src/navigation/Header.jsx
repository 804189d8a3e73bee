import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../components/IconButton.jsx';
import Text from '../components/Text.jsx';
import { GUTTER, MAX_BAR_FONT_SCALE } from '../theme/metrics.js';

/** Unlike the navigators' default header, this one wraps instead of truncating. */
export default function Header({ back, navigation, options, route }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const title = options.title ?? route.name;
  return (
    <View style={frame}>
      <View style={styles.bar}>
        {back && (
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[styles.title, back && styles.besideBack]}>
          <Text
            variant={back ? 'heading' : 'title'}
            maxFontSizeMultiplier={back ? MAX_BAR_FONT_SCALE : 1}
          >
            {title}
          </Text>
        </View>
        {options.headerRight?.({})}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: GUTTER / 2,
  },
  title: { flexGrow: 1, paddingHorizontal: GUTTER / 2, paddingVertical: 4 },
  besideBack: { flexBasis: 0 },
});
