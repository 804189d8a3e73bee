import { useNavigation } from '@react-navigation/native';
import EmptyState from '../EmptyState.jsx';
import Screen from '../Screen.jsx';

export default function TicketExpired({ message }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="timer-off-outline"
        tone="warning"
        title="You need a new code"
        message={message}
        action={{ title: 'Start again', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
