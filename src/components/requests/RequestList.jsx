import { StyleSheet, View } from 'react-native';
import useConnectionStore from '../../stores/useConnectionStore.js';
import List from '../List.jsx';
import OfflineBanner from '../OfflineBanner.jsx';
import RequestRow from './RequestRow.jsx';
import SeveralWaitingBanner from './SeveralWaitingBanner.jsx';

/** Warnings and `footer` go below the rows, so that they never shift a row. */
export default function RequestList({ requests, footer, onRefresh }) {
  const offline = useConnectionStore(connection => connection.offline);

  // The key remounts a row that has moved, which restarts its tap delay.
  const renderItem = ({ item, index }) => (
    <RequestRow key={[item.id, index, offline].join()} request={item} />
  );

  return (
    <List
      data={requests}
      renderItem={renderItem}
      onRefresh={onRefresh}
      ListHeaderComponent={<OfflineBanner />}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        <View style={styles.footer}>
          <SeveralWaitingBanner />
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 8 },
  footer: { gap: 16, paddingVertical: 16 },
});
