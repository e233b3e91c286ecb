import escapeHtml from 'escape-html';
import express, { Router } from 'express';
import { z } from 'zod';
import { inLanguage, typedText } from '../../../contract/common';
import {
  entryStatusSchema,
  type EntryStatus,
} from '../../../contract/ledger/schemas';
import type { FeedItem, Terms } from '../../../server/offers/feed-item';
import type { OwnEvent } from '../../../server/partners/own-dialect';
import { findPartner } from '../../../server/partners/partners.config';
import { standInPage } from '../../page';
import type { Stage, StandIn } from '../../stage';
import { sendCallback } from '../stand-in-partner';

const CONFIRMS_AFTER_MS = 15_000;

const visitorSchema = z.object({
  member: typedText(64),
  attempt: typedText(64),
});
const choiceSchema = z.object({ step: z.string(), status: entryStatusSchema });

const stepForm = (step: Terms['steps'][number], said?: EntryStatus): string => {
  const title = escapeHtml(inLanguage(step.title, 'en'));
  const button = (status: EntryStatus, label: string): string =>
    `<button name="status" value="${status}">${label}</button>`;
  return `<form method="post"><input type="hidden" name="step" value="${escapeHtml(step.id)}">
    ${said ? `<p><b>${title}</b><br><small>Reported as ${said}</small></p>` : button('pending', title)}
    ${said === 'pending' ? button('confirmed', 'Confirm it') : ''}
    ${said && said !== 'reversed' ? button('reversed', 'Reverse it') : ''}</form>`;
};

/** Where a member lands after Start. Each button sends a real callback. */
export const createOfferPages = (
  { url, core, lively }: Stage,
  findItem: (partnerId: string, itemId: string) => FeedItem | undefined,
): Required<Pick<StandIn, 'router' | 'stop'>> => {
  const said = new Map<string, EntryStatus>();
  const timers: NodeJS.Timeout[] = [];

  const report = async (
    partnerId: string,
    event: OwnEvent & { status: EntryStatus },
  ): Promise<void> => {
    await sendCallback(url, partnerId, event);
    said.set(event.transactionId, event.status);
    const confirm = (): unknown =>
      said.get(event.transactionId) === 'pending' &&
      report(partnerId, { ...event, status: 'confirmed' }).catch(console.error);
    if (lively && event.status === 'pending') {
      timers.push(setTimeout(confirm, CONFIRMS_AFTER_MS));
    }
  };

  const router = Router().all(
    '/offers/:partnerId/pages/:itemId',
    express.urlencoded(),
    async ({ params, query, body }, response, next) => {
      const partner = findPartner(core.config, params.partnerId);
      const terms = findItem(params.partnerId, params.itemId)?.terms;
      const visitor = visitorSchema.safeParse(query).data;
      if (!partner || !terms || !visitor) {
        return next();
      }
      const transactionOf = (stepId: string): string =>
        `${visitor.attempt}-${stepId}`;

      const choice = choiceSchema.safeParse(body).data;
      const chosen = terms.steps.find(step => step.id === choice?.step);
      if (choice && chosen) {
        await report(partner.id, {
          ...choice,
          kind: 'offer',
          transactionId: transactionOf(chosen.id),
          coins: chosen.coins,
          member: visitor.member,
          attemptId: visitor.attempt,
          itemId: params.itemId,
        });
      }
      const forms = terms.steps.map(step =>
        stepForm(step, said.get(transactionOf(step.id))),
      );
      response.send(
        standInPage(
          partner.name,
          partner.brandColor,
          `<h1>${escapeHtml(inLanguage(terms.title, 'en'))}</h1>
          <small>A stand-in for the partner's app. Do a step, then go back to Sayworth.</small>
          ${forms.join('')}`,
        ),
      );
    },
  );

  return { router, stop: () => timers.forEach(clearTimeout) };
};
