import AddButton from '../components/AddButton.jsx';
import Loadable from '../components/Loadable.jsx';
import Screen from '../components/Screen.jsx';
import { groupForNewServer } from '../components/servers/serverActions.js';
import ServerList from '../components/servers/ServerList.jsx';
import useFreshFleet from '../hooks/useFreshFleet.js';

export default function ServersScreen({ navigation }) {
  const fleet = useFreshFleet();

  async function addServer() {
    const groupId = await groupForNewServer(fleet.data.groups);
    if (groupId) {
      navigation.navigate('AddServer', { groupId });
    }
  }

  return (
    <Screen
      scroll={!fleet.data}
      floating={
        fleet.data && <AddButton label="Add server" onPress={addServer} />
      }
    >
      <Loadable remote={fleet}>
        {data => <ServerList {...data} onRefresh={fleet.refresh} />}
      </Loadable>
    </Screen>
  );
}
