import { getRollCall } from '@glowworm/domain/rollCall';
import { SECOND_MS, toLocalDateTime } from '@glowworm/domain/time';
import express from 'express';
import { runAllJobs } from './jobRunner.js';

const ROLL_CALL_LEAD_MS = 20 * SECOND_MS;

function describeClock(nowMs, timezone) {
  const { nextOpensAt } = getRollCall(nowMs + ROLL_CALL_LEAD_MS, timezone);
  const nextMidnight = toLocalDateTime(nowMs, timezone).plus({ days: 1 }).startOf('day');
  return {
    now: new Date(nowMs),
    beforeRollCall: new Date(nextOpensAt - ROLL_CALL_LEAD_MS),
    pastMidnight: nextMidnight.plus({ minutes: 1 }).toJSDate(),
  };
}

export function createDevConsole({ context, inbox, isReady }) {
  const app = express().use(express.json());

  app.get('/', (request, response) => {
    response.sendFile('devConsole.html', { root: import.meta.dirname });
  });
  app.get('/api/ready', (request, response) => response.sendStatus(isReady() ? 200 : 503));
  app.get('/api/mail', (request, response) => response.json(inbox.listMessages(request.query.to)));
  app.post('/api/smtp', (request, response) => {
    inbox.setDown(request.body?.isDown === true);
    response.json({});
  });
  app.get('/api/pushes', async (request, response) => {
    response.json(await context.pushChannel.listPushes());
  });
  app.get('/api/clock', (request, response) => {
    response.json(describeClock(context.clock.now(), request.query.timezone ?? 'UTC'));
  });
  app.post('/api/clock', (request, response) => {
    const now = request.body?.now;
    const offsetMs = now === null ? 0 : Date.parse(now) - Date.now();
    // Security rules use the real time, so an earlier clock would get the feed denied.
    if (!(offsetMs >= 0)) {
      response.status(400).json({ error: '"now" must be null or an ISO time in the future.' });
      return;
    }
    context.clock.setOffset(offsetMs);
    response.json({ now: new Date(context.clock.now()) });
  });
  app.post('/api/jobs', async (request, response) => {
    await runAllJobs(context);
    response.json({});
  });

  return app;
}
