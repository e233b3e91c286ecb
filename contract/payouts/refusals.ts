import type { RefusalTable } from '../refusal';

export const payoutRefusals = {
  below_minimum: [422, 'The minimum is {{min}} coins'],
  insufficient_balance: [422, 'That is more than your confirmed balance'],
  invalid_destination: [422, 'That destination cannot be paid by this method'],
  method_unavailable: [
    422,
    'That way to cash out is not available to you right now',
  ],
  request_open: [409, 'You already have an open request'],
  quote_changed: [409, 'The rate or fee has changed; check the new sum'],
  out_of_stock: [409, 'That gift card has sold out'],
  not_cancellable: [409, 'This request can no longer be cancelled'],
  not_held: [409, 'This request is no longer waiting for a decision'],
} as const satisfies RefusalTable;
