import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';

export const createCompete = (_core: Core, _ledger: Ledger): Subject => ({});
