import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';

export interface Payouts extends Subject {}

export const createPayouts = (_core: Core, _ledger: Ledger): Payouts => ({});
