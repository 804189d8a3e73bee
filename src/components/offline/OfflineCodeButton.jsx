import { useNavigation } from '@react-navigation/native';
import HeaderButton from '../HeaderButton.jsx';

export default function OfflineCodeButton() {
  const navigation = useNavigation();
  return (
    <HeaderButton
      title="Offline code"
      onPress={() => navigation.navigate('OfflineCode')}
    />
  );
}
