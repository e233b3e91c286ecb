import type { Router } from 'express';
import type { ConfigSection } from './config';
import type { Sql, Transaction } from './database';
import type { Handler } from './handler';
import type { Job } from './jobs';

/** What one folder of the server offers to `app.ts`. */
export interface Subject {
  handlers?: Handler[];
  /** For requests outside the app's contract, such as partners' calls, by their path's first segment. */
  routers?: Record<string, Router>;
  jobs?: Job[];
  configSections?: ConfigSection[];
  /** Runs before the first request is served. */
  start?(): Promise<unknown>;
  stop?(): Promise<unknown> | void;
  /** Whether something of the member's must settle before they are erased. */
  delaysErasure?(sql: Sql, memberId: string): Promise<boolean>;
  /** Removes everything personal that the subject holds. */
  erase?(tx: Transaction, memberId: string): Promise<unknown>;
}
