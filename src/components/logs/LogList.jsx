import { format, isSameDay, isToday, isYesterday } from 'date-fns';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useLogPages from '../../hooks/useLogPages.js';
import List from '../List.jsx';
import SubmitButton from '../SubmitButton.jsx';
import Text from '../Text.jsx';
import LogRow from './LogRow.jsx';

function dayOf(time) {
  if (isToday(time)) {
    return 'Today';
  }
  return isYesterday(time) ? 'Yesterday' : format(time, 'EEE d MMM yyyy');
}

const withDays = logs =>
  logs.flatMap((login, index) =>
    index > 0 && isSameDay(login.createdAt, logs[index - 1].createdAt)
      ? [login]
      : [{ id: `day of ${login.id}`, day: dayOf(login.createdAt) }, login],
  );

const typeOf = item => (item.day ? 'day' : 'login');

const renderItem = ({ item }) =>
  item.day ? (
    <Text variant="heading" style={styles.day}>
      {item.day}
    </Text>
  ) : (
    <LogRow login={item} />
  );

export default function LogList({ firstPage, filters, empty, onRefresh }) {
  const { logs, more } = useLogPages(firstPage, filters);
  const items = useMemo(() => withDays(logs), [logs]);
  return (
    <List
      data={items}
      getItemType={typeOf}
      renderItem={renderItem}
      onRefresh={onRefresh}
      // After a failure the button asks again, so that scrolling doesn't.
      onEndReached={more?.error ? undefined : more?.submit}
      onEndReachedThreshold={1}
      ListEmptyComponent={empty}
      ListFooterComponent={
        more && (
          <View style={styles.foot}>
            <SubmitButton
              kind="plain"
              title="Show older logins"
              submission={more}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: 16 },
  foot: { paddingVertical: 16 },
});
