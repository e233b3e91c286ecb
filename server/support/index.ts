import type { Sessions } from '../accounts/sessions.service';
import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';
import type { Offers } from '../offers';
import type { Payouts } from '../payouts';
import type { Surveys } from '../surveys';

interface Needs {
  sessions: Sessions;
  ledger: Ledger;
  surveys: Surveys;
  offers: Offers;
  payouts: Payouts;
}

export const createSupport = (_core: Core, _needs: Needs): Subject => ({});
