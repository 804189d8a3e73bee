import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export default (keyHex, text) =>
  bytesToHex(hmac(sha256, hexToBytes(keyHex), utf8ToBytes(text)));
