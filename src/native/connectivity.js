import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default {
  // NetInfo's null means "not known", which must not disable Approve.
  onChange: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
