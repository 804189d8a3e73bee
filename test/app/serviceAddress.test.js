import fc from 'fast-check';
import {
  cleanServiceAddress,
  serviceAddressProblem,
  showServiceAddress,
} from '../../src/utils/serviceAddress.js';
import { forAll } from '../support/property.js';

test.each([
  ['shellnod.example.com', 'https://shellnod.example.com'],
  ['  HTTPS://Shellnod.Example.com/\n', 'https://shellnod.example.com'],
  ['https//shellnod.example.com.', 'https://shellnod.example.com'],
  ['shellnod.example.com:443/?from=wiki', 'https://shellnod.example.com'],
  ['example.com:8443/Shellnod//', 'https://example.com:8443/Shellnod'],
  ['[2001:DB8::1]:8443', 'https://[2001:db8::1]:8443'],
  ['localhost:8443', 'https://localhost:8443'],
  ['http://localhost:8080', 'http://localhost:8080'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['http://[::1]', 'http://[::1]'],
])('reads %j as %s', (typed, baseUrl) => {
  expect(serviceAddressProblem(typed)).toBeUndefined();
  expect(cleanServiceAddress(typed)).toBe(baseUrl);
});

test.each([
  'http://shellnod.example.com',
  'http://localhost.example.com',
  'http://127.0.0.1.example.com',
  'ssh://shellnod.example.com',
])('asks for https in place of %s', typed => {
  expect(serviceAddressProblem(typed)).toMatch(/^Use an https address/);
});

test.each([
  '',
  'https://',
  'owner@example.com',
  'http://localhost@example.com',
  'shellnod example.com',
  'example.com:70000',
])('takes %j for no address at all', typed => {
  expect(serviceAddressProblem(typed)).toMatch(/^Enter an address/);
});

test('an address that is shown reads back as the same address', () => {
  forAll(fc.webUrl({ authoritySettings: { withPort: true } }), typed => {
    fc.pre(!serviceAddressProblem(typed));
    const baseUrl = cleanServiceAddress(typed);
    expect(baseUrl).toMatch(/^https:/);
    expect(cleanServiceAddress(showServiceAddress(baseUrl))).toBe(baseUrl);
  });
});
