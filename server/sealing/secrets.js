import { createHmac, hash, randomBytes } from 'node:crypto';

export const fromHex = hex => Buffer.from(hex, 'hex');

/** 256 random bits, in hex. */
export const drawSecret = () => randomBytes(32).toString('hex');

export const sha256Hex = data => hash('sha256', data);

export const hmacHex = (keyHex, text) =>
  createHmac('sha256', fromHex(keyHex)).update(text).digest('hex');
