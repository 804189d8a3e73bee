import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '@react-navigation/native';

/** Screen readers skip it: a word always stands beside an icon. */
export default function Icon({ name, size = 22, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={1.3}
      name={name}
      size={size}
      color={colors[tone]}
    />
  );
}
