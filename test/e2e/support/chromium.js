import { chromium } from 'playwright-core';
import { findTool } from '../../../dev/tools.js';
import { skipUnless } from '../../support/tools.js';

const executablePath =
  process.env.CHROMIUM ||
  findTool('chromium', 'chromium-browser', 'google-chrome');

/** A `skip` option for node:test. */
export const needsChromium = skipUnless(
  executablePath,
  'needs chromium on PATH or in CHROMIUM',
);

// Whatever Chromium itself would like to fetch, only loopback resolves.
const LOOPBACK_ONLY =
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1';

export const launchChromium = () =>
  chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', LOOPBACK_ONLY],
  });
