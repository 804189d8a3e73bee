import Clipboard from '@react-native-clipboard/clipboard';

export default {
  copy: text => Clipboard.setString(text),
  paste: () => Clipboard.getString(),
};
