import { eraseClosedAccounts } from '../accounts/deletion.js';
import { eraseAbandonedGroups } from '../groups/deletion.js';
import { expireOverdue } from '../logins/expiry.js';
import { markTimeline } from '../logs/timeline.js';
import { sendQueuedMail } from '../mail/outbox.js';
import { deliverAnnouncement } from '../realtime/announcements.js';
import { forgetPassedDeadlines } from './forgetDeadlines.js';
import { repeat } from './repeat.js';

async function erase(context, signal) {
  await eraseAbandonedGroups(context, signal);
  await eraseClosedAccounts(context, signal);
}

/**
 * Starts all that a process does unasked, and returns how to stop it. Every
 * process runs every job, and they may overlap.
 */
export async function startBackground(context) {
  const { wakeups, feed, phones, log } = context;
  const every = (seconds, name, job) =>
    repeat(log, name, seconds * 1000, signal => job(context, signal));

  const mail = every(30, 'mail', sendQueuedMail);
  const erasure = every(60, 'erasure', erase);
  const upkeep = [
    every(1, 'listen', wakeups.listen),
    every(1, 'expiry', expireOverdue),
    every(1, 'catch-up', feed.catchUp),
    every(20, 'timeline', markTimeline),
    every(60, 'deadlines', forgetPassedDeadlines),
  ];

  wakeups.on('login', feed.refresh);
  wakeups.on('revocation', phones.dismiss);
  wakeups.on('announcement', event => deliverAnnouncement(context, event));
  wakeups.on('mail', mail.run);
  wakeups.on('erasure', erasure.run);

  for (const job of upkeep) {
    await job.run();
  }
  mail.run();
  erasure.run();

  return async function stopBackground() {
    await Promise.all([mail, erasure, ...upkeep].map(job => job.stop()));
    wakeups.stopListening();
  };
}
