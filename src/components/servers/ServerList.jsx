import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import matchesSearch from '../../utils/matchesSearch.js';
import EmptyState from '../EmptyState.jsx';
import GroupHead from '../groups/GroupHead.jsx';
import List from '../List.jsx';
import ListTools from '../ListTools.jsx';
import OfflineBanner from '../OfflineBanner.jsx';
import SearchField, { MIN_SEARCHABLE_COUNT } from '../SearchField.jsx';
import ServerRow from './ServerRow.jsx';

const flaggedFirst = (a, b) => b.flags.length - a.flags.length;

function itemsOf(group, servers, search) {
  const isFound = ({ name, hostname, flags }) =>
    matchesSearch(
      search,
      name,
      hostname,
      group.name,
      ...flags.map(flag => flag.label),
    );
  const rows = servers
    .filter(server => server.groupId === group.id && isFound(server))
    .sort(flaggedFirst)
    .map(server => ({ id: server.id, group, server }));
  return rows.length > 0 || matchesSearch(search, group.name)
    ? [{ id: group.id, group }, ...rows]
    : [];
}

const typeOf = item => (item.server ? 'server' : 'group');

const renderItem = ({ item: { group, server } }) =>
  server ? (
    <ServerRow server={server} group={group} />
  ) : (
    <GroupHead group={group} />
  );

export default function ServerList({ groups, servers, onRefresh }) {
  const [search, setSearch] = useState('');
  const items = useMemo(
    () => groups.flatMap(group => itemsOf(group, servers, search)),
    [groups, servers, search],
  );

  return (
    <>
      <ListTools>
        <OfflineBanner />
        {(servers.length >= MIN_SEARCHABLE_COUNT || search !== '') && (
          <SearchField
            label="Search servers"
            value={search}
            onChange={setSearch}
          />
        )}
      </ListTools>
      <List
        // A new search starts at the top of its matches.
        key={search}
        data={items}
        getItemType={typeOf}
        renderItem={renderItem}
        onRefresh={onRefresh}
        ListFooterComponent={
          <View style={styles.foot}>
            {servers.length === 0 && (
              <EmptyState
                icon="server-plus"
                title="No servers yet."
                message="Tap + for a one-time code and the commands to run on your server."
              />
            )}
            {servers.length > 0 && items.length === 0 && (
              <EmptyState
                icon="magnify"
                title="No server matches."
                message="Try part of its name, its hostname or its group."
              />
            )}
          </View>
        }
      />
    </>
  );
}

// The last row scrolls clear of the round button.
const styles = StyleSheet.create({
  foot: { paddingTop: 32, paddingBottom: 64 },
});
