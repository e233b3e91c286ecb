import type { RequestListener } from 'node:http';
import express, { type Express, type Request } from 'express';
import { Gauge, Histogram, collectDefaultMetrics } from 'prom-client';
import type { Core } from './core';

/** A figure that is read at each scrape. One that cannot be read must not hide the others. */
export const addGauge = (
  { metrics }: Core,
  name: string,
  help: string,
  read: () => number | Promise<number>,
): Gauge =>
  new Gauge({
    name,
    help,
    registers: [metrics],
    async collect() {
      this.set(await Promise.resolve(read()).catch(() => NaN));
    },
  });

/** Times and logs each request by its route's pattern, since a path may hold a token. */
export const observeRequests = (
  { metrics, log }: Core,
  answer: RequestListener,
): RequestListener => {
  const durations = new Histogram({
    name: 'sayworth_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics],
  });
  return (request, response) => {
    const stopTimer = durations.startTimer();
    response.once('finish', () => {
      const labels = {
        method: request.method,
        route: String((request as Request).route?.path ?? 'none'),
        status: response.statusCode,
      };
      log.debug({ seconds: stopTimer(labels), ...labels }, 'Request');
    });
    answer(request, response);
  };
};

export const createMetricsApp = (core: Core): Express => {
  const { db, hub, metrics } = core;
  collectDefaultMetrics({ register: metrics });
  addGauge(
    core,
    'sayworth_sockets',
    'Apps connected to this process',
    () => hub.connectionsOf('everyone').length,
  );
  addGauge(
    core,
    'sayworth_database_waiting',
    'Statements waiting for a connection',
    () => db.pool.waitingCount,
  );
  addGauge(
    core,
    'sayworth_mail_waiting',
    'Letters not yet taken by the SMTP server',
    core.mail.countWaiting,
  );
  return express().get('/metrics', async (_request, response) => {
    response.type(metrics.contentType).send(await metrics.metrics());
  });
};
