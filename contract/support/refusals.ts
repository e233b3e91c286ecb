import type { RefusalTable } from '../refusal';

export const supportRefusals = {
  too_many_tickets: [409, 'You can have {{max}} open tickets at a time'],
  too_many_claims: [429, 'You can make {{max}} claims a day'],
  too_many_messages: [429, 'You can send {{max}} messages before a reply'],
  image_too_large: [413, 'An image can be at most {{max}} MB'],
  image_too_many_pixels: [413, 'An image can have at most {{max}} megapixels'],
  not_an_image: [400, 'An image must be a JPEG, PNG or WebP file'],
  ticket_held: [409, 'This ticket stays open until its withdrawal is decided'],
  already_rated: [409, 'This ticket is already rated'],
  not_answered: [409, 'This ticket needs a reply first'],
  ticket_closed: [409, 'This ticket is closed'],
  stale_ticket: [409, 'There is a newer message; read it first'],
  own_ticket: [403, 'Agents cannot work their own tickets'],
  queue_empty: [409, 'No unassigned ticket is waiting'],
  unfilled_variable: [400, 'Fill in {{placeholder}} before sending'],
  credit_over_limit: [409, 'This ticket can take at most {{max}} more coins'],
  credit_over_daily_limit: [409, 'You can credit {{max}} more coins today'],
} as const satisfies RefusalTable;
