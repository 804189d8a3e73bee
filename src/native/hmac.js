import { Buffer, createHmac } from 'react-native-quick-crypto';

export default function hmac(keyHex, text) {
  const key = Buffer.from(keyHex, 'hex');
  return createHmac('sha256', key).update(text).digest('hex');
}
