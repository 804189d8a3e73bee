import { useState } from 'react';
import Button from '../components/Button.jsx';
import KeysIntro from '../components/keys/KeysIntro.jsx';
import KeysOverview from '../components/keys/KeysOverview.jsx';
import NewKeys from '../components/keys/NewKeys.jsx';
import Loadable from '../components/Loadable.jsx';
import Screen from '../components/Screen.jsx';
import withPassword from '../components/sheets/withPassword.jsx';
import useRemote from '../hooks/useRemote.js';
import useSubmit from '../hooks/useSubmit.js';
import { world } from '../services/world.js';
import { refreshSubjects } from '../stores/freshness.js';
import useKeysStore from '../stores/useKeysStore.js';

export default function EmergencyKeysScreen({ navigation, route }) {
  const remote = useRemote(useKeysStore);
  // Plaintext keys stay in component state: never in a store, route or cache.
  const [newSet, setNewSet] = useState(null);
  const generation = useSubmit(async () =>
    setNewSet(
      await withPassword(password => world.api.generateKeys({ password })),
    ),
  );

  if (newSet) {
    return <NewKeys set={newSet} onDone={() => setNewSet(null)} />;
  }
  if (remote.data?.setCreatedAt === null) {
    return <KeysIntro generation={generation} />;
  }
  return (
    <Screen
      onRefresh={() => refreshSubjects('keys', 'servers')}
      footer={
        route.params?.isOnboarding && (
          <Button title="Continue" onPress={navigation.goBack} />
        )
      }
    >
      <Loadable remote={remote}>
        {() => <KeysOverview remote={remote} generation={generation} />}
      </Loadable>
    </Screen>
  );
}
