import assert from 'node:assert/strict';
import { test } from 'node:test';
import { usualPortOrAny } from '../../dev/demo/ports.js';
import { startMailPage } from '../../dev/mailPage.js';

test('the inbox page shows markup in a mail as text', async t => {
  const markup = '<img src=x>';
  const mail = {
    to: markup,
    subject: markup,
    text: markup,
    receivedAt: new Date(),
  };
  const { url, close } = await startMailPage({ messages: [mail] });
  t.after(close);
  const html = await (await fetch(url)).text();
  assert.doesNotMatch(html, /<img/);
  assert.equal(html.match(/&#60;img src=x&#62;/g).length, 3);
});

test('a port that is taken gives way to any free one', async t => {
  const { url, close } = await startMailPage({ messages: [] });
  t.after(close);
  assert.equal(await usualPortOrAny(Number(new URL(url).port)), 0);
});
