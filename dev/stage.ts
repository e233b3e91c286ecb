import type { Router } from 'express';
import type { App } from '../server/app';
import type { Core } from '../server/libs/core';
import type { Handler } from '../server/libs/handler';
import type { Environment } from '../server/libs/settings';
import type { PartnerInput } from '../server/partners/partners.config';
import type { MovableClock } from './clock';
import type { Mailbox } from './mailbox';

/** The real server, with its surroundings under our control. */
export interface Stage {
  url: string;
  env: Environment;
  core: Core;
  app: App;
  clock: MovableClock;
  mailbox: Mailbox;
  /** Whether stand-ins act by themselves as time passes. In tests they wait to be told. */
  lively: boolean;
}

/** Something that plays a part of the outside world. */
export interface StandIn {
  partners?: PartnerInput[];
  /** JSON routes under `/dev`. */
  handlers?: Handler[];
  /** Pages and feeds, mounted at `/dev`. */
  router?: Router;
  /** Which of its partners an attempt or click went to. */
  partnerOfAttempt?(attemptId: string): Promise<string | undefined>;
  stop?(): void;
}
