import { randomInt } from 'node:crypto';
import { subDays } from 'date-fns';
import type { Page } from '../../../contract/common';
import { finishPath, type Attempt } from '../../../contract/surveys/attempts';
import { traitsOf, type Facts } from '../../../contract/surveys/matching';
import {
  PAY_PERIOD_DAYS,
  type OpenedAttempt,
  type SurveyPay,
} from '../../../contract/surveys/schemas';
import { deviceIdOf } from '../../accounts/devices.queries';
import { takeMemberLock } from '../../accounts/members.queries';
import type { Core } from '../../libs/core';
import type { Transaction } from '../../libs/database';
import { seqBefore, toPage } from '../../libs/paging';
import { Refusal, orNotFound } from '../../libs/refusal';
import { entryLink } from '../../partners/entry-link';
import { findPartner } from '../../partners/partners.config';
import { toCard } from '../matching/listing';
import type { Matcher, Visit } from '../matching/matching.service';
import type { Respondents } from '../profile/respondents.service';
import { toPartnerAnswers } from '../supply/question-map';
import {
  findAttemptAtSurvey,
  findAttemptsBefore,
  findLatestUnfinished,
  findOwnAttempt,
  insertAttempt,
  lockOwnAttempt,
  totalAttemptsSince,
  type AttemptRow,
  type Entrance,
  type NewAttempt,
  type Progress,
} from './attempts.queries';
import { presentAttempt, resumableSince } from './present-attempt';
import { abandoned, finished, resumed } from './progress';
import type { Tracker } from './tracker.service';

type Write = Visit & { tx: Transaction; params: { id: string } };

/** What a member does with their own attempts. */
export interface Attempts {
  start(write: Write): Promise<OpenedAttempt>;
  resume(write: Write): Promise<OpenedAttempt>;
  leave(write: Write): Promise<Attempt>;
  finish(write: Write): Promise<Attempt>;
  rate(write: Write, stars: number): Promise<Attempt>;
  /** Newest first. */
  list(memberId: string, cursor?: string): Promise<Page<Attempt>>;
  get(memberId: string, id: string): Promise<Attempt>;
  latestUnfinished(memberId: string): Promise<Attempt | null>;
  payOf(memberId: string): Promise<SurveyPay>;
}

// No vowels, so no words; and nothing that is misread as another character.
const REFERENCE_CHARACTERS = '23456789BCDFGHJKMNPQRSTVWXZ';
const REFERENCE_LENGTH = 6;

const newReference = (): string =>
  `S-${Array.from({ length: REFERENCE_LENGTH }, () => REFERENCE_CHARACTERS[randomInt(REFERENCE_CHARACTERS.length)]).join('')}`;

export const createAttempts = (
  core: Core,
  respondents: Respondents,
  matcher: Matcher,
  tracker: Tracker,
): Attempts => {
  const { db, clock, config, settings } = core;

  const change = async (
    { tx, caller, params }: Write,
    step: (attempt: AttemptRow, now: Date) => Progress,
  ): Promise<AttemptRow> => {
    const before = orNotFound(await lockOwnAttempt(tx, caller.id, params.id));
    const after = step(before, clock.now());
    tracker.save(tx, after === before ? [] : [after]);
    return { ...before, ...after };
  };

  const present = (attempt: AttemptRow): Attempt =>
    presentAttempt(attempt, clock.now());

  /** The link is made afresh each time, so that a deleted answer is never sent again. */
  const open = async (
    { tx, caller, client }: Write,
    facts: Facts,
    { id, partnerId, url, questions }: Entrance,
  ): Promise<OpenedAttempt> => {
    const partner = findPartner(config, partnerId);
    if (!partner?.surveys) {
      throw new Refusal('attempt_over');
    }
    const entrant = {
      memberId: caller.id,
      attemptId: id,
      country: caller.country,
      deviceId: await deviceIdOf(tx, caller.id, client),
    };
    return {
      id,
      url: entryLink(core, partner, url, entrant, {
        ...toPartnerAnswers(partner.surveys, questions, facts),
        return: settings.PUBLIC_URL + finishPath(id),
      }),
    };
  };

  const resume: Attempts['resume'] = async write => {
    const attempt = await change(write, (before, now) => {
      if (!present(before).resumable) {
        throw new Refusal('attempt_over');
      }
      return resumed(before, now);
    });
    const member =
      attempt.questions.length > 0 &&
      (await respondents.loadIn(write.tx, write.caller));
    return open(write, member ? member.facts : {}, attempt);
  };

  const insert = async (
    tx: Transaction,
    attempt: NewAttempt,
  ): Promise<Entrance> =>
    (await insertAttempt(tx, attempt, newReference(), clock.now())) ??
    insert(tx, attempt);

  return {
    resume,
    start: async write => {
      const { tx, caller, client, params } = write;
      // Statements run in order, so the member is read under the lock.
      tx.pipeline(takeMemberLock(tx, caller.id));
      const member = await respondents.loadIn(tx, caller, client.deviceKind);
      const earlier =
        member.tried.has(params.id) &&
        (await findAttemptAtSurvey(tx, caller.id, params.id));
      if (earlier && present(earlier).resumable) {
        return resume({ ...write, params: earlier });
      }

      const match = matcher.check(member, client, params.id);
      if (match.open.length > 0) {
        throw new Refusal('questions_open', {
          questions: match.open.join(', '),
        });
      }
      const { survey } = match.listing;
      const attempt = await insert(tx, {
        memberId: caller.id,
        surveyId: survey.id,
        partnerId: survey.partnerId,
        itemId: survey.itemId,
        exclusionGroup: survey.exclusionGroup,
        url: survey.url,
        questions: traitsOf(survey.qualifications.concat(...survey.fullQuotas)),
        ...toCard(match, match.partner),
      });
      return open(write, member.facts, attempt);
    },
    leave: write => change(write, abandoned).then(present),
    finish: write =>
      change(write, (attempt, now) =>
        finished(attempt, 'member', tracker.hoursToConfirm(attempt), now),
      ).then(present),
    rate: (write, rating) =>
      change(write, attempt => {
        if (attempt.status === 'started') {
          throw new Refusal('attempt_unfinished');
        }
        return { ...attempt, rating };
      }).then(present),
    list: async (memberId, cursor) =>
      toPage(
        await findAttemptsBefore(db, memberId, seqBefore(cursor)),
        row => row.seq,
        present,
      ),

    get: async (memberId, id) =>
      present(orNotFound(await findOwnAttempt(db, memberId, id))),
    latestUnfinished: async memberId => {
      const attempt = await findLatestUnfinished(
        db,
        memberId,
        resumableSince(clock.now()),
      );
      return attempt ? present(attempt) : null;
    },
    payOf: async memberId => {
      const { coins, ...totals } = await totalAttemptsSince(
        db,
        memberId,
        subDays(clock.now(), PAY_PERIOD_DAYS),
      );
      const { secondsSpent } = totals;
      return {
        ...totals,
        coinsPerHour:
          secondsSpent >= 60 ? Math.round((coins * 3600) / secondsSpent) : null,
      };
    },
  };
};
