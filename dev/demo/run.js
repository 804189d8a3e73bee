import { startAppServer } from '../appServer.js';
import { databaseUrl, ensureDatabase } from '../database.js';
import { startMailInbox } from '../mailInbox.js';
import { startMailPage } from '../mailPage.js';
import { seedAccount } from './account.js';
import { writeJson } from './folder.js';
import { enrollHost, startHost } from './host.js';
import { usualPortOrAny } from './ports.js';
import { startDemoService } from './service.js';
import { summary } from './summary.js';

const USUAL_PORTS = { app: 8080, mail: 8025, service: 8443 };

/** Starts every part, and hands each to `keep`, which closes it in the end. */
export async function runDemo(keep) {
  await ensureDatabase(databaseUrl());
  console.log('Starting. The first run also compiles the gate.');
  const hosting = startHost().then(keep, ({ message }) => ({
    problem: message,
  }));

  const inbox = await startMailInbox().then(keep);
  const mailPage = await startMailPage({
    messages: inbox.messages,
    port: await usualPortOrAny(USUAL_PORTS.mail),
  }).then(keep);
  const { apiUrl, caFile } = await startDemoService({
    databaseUrl: databaseUrl(),
    smtpUrl: inbox.smtpUrl,
    port: await usualPortOrAny(USUAL_PORTS.service),
  }).then(keep);
  const service = { apiUrl, caFile };
  const { appUrl } = await startAppServer({
    ...service,
    port: await usualPortOrAny(USUAL_PORTS.app),
  }).then(keep);

  const demo = {
    appUrl,
    ...service,
    ...(await seedAccount({ service, inbox })),
  };
  const host = await hosting;
  if (!host.problem) {
    await enrollHost(host, demo);
  }
  await writeJson('demo.json', demo);
  console.log(
    summary({ demo, mailUrl: mailPage.url, hostProblem: host.problem }),
  );
}
