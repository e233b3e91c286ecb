import { LRUCache } from 'lru-cache';
import { ageOn } from '../../../contract/accounts/rules';
import type { DeviceKind } from '../../../contract/headers';
import type { Facts } from '../../../contract/surveys/matching';
import { QUESTION_IDS } from '../../../contract/surveys/questions';
import {
  DEFAULT_ALERTS,
  type AlertSettings,
  type ProfileItem,
} from '../../../contract/surveys/schemas';
import { createBatcher } from '../../libs/batcher';
import { dayIn, quarterHourOf } from '../../libs/calendar';
import type { Caller } from '../../libs/caller';
import type { Core } from '../../libs/core';
import type { Transaction } from '../../libs/database';
import type { Seeker } from '../matching/listing';
import {
  getRespondent,
  findStamps,
  type RespondentRow,
} from './profile.queries';
import { profileItemsOf } from './profile.service';

/** A member as surveys see them. */
export interface Respondent extends Seeker {
  id: string;
  profile: ProfileItem[];
  alerts: AlertSettings;
}

export interface Respondents {
  load(caller: Caller, device?: DeviceKind): Promise<Respondent>;
  loadIn(
    tx: Transaction,
    caller: Caller,
    device?: DeviceKind,
  ): Promise<Respondent>;
}

// Sizes are in remembered survey ids.
const CACHE_SIZE = 500_000;
const PROFILE_SIZE = 50;
const MAX_BATCH = 100;

const factsOf = (profile: ProfileItem[], age: number): Facts => {
  const facts: Facts = { age };
  for (const id of QUESTION_IDS) {
    // A question that the country is never asked can never be met.
    const { state = 'declined', answer = null } =
      profile.find(item => item.question === id) ?? {};
    facts[id] =
      state === 'answered' || state === 'declined' ? answer : undefined;
  }
  return facts;
};

const toRespondent = (
  row: RespondentRow,
  { id, country, timeZone }: Caller,
  now: Date,
): Respondent => {
  const profile = profileItemsOf(row.answers ?? {}, country, now);
  const age = ageOn(row.birthDate, dayIn(now, timeZone));
  return {
    id,
    country,
    languages: row.surveyLanguages,
    device: undefined,
    profile,
    facts: factsOf(profile, age),
    alerts: row.alerts ?? DEFAULT_ALERTS,
    tried: new Set(row.tried?.map(([surveyId]) => surveyId)),
    triedGroups: new Set(row.tried?.flatMap(([, group]) => group ?? [])),
    hidden: new Set(row.hidden),
  };
};

/** Keeps a copy of each active member. Every use checks it with one small read, which simultaneous requests share. */
export const createRespondents = ({ db, clock }: Core): Respondents => {
  const stampOf = createBatcher(MAX_BATCH, (ids: string[]) =>
    findStamps(db, ids),
  );
  const copies = new LRUCache<string, { key: string; member: Respondent }>({
    maxSize: CACHE_SIZE,
    sizeCalculation: ({ member }) =>
      PROFILE_SIZE + member.tried.size + member.hidden.size,
  });

  return {
    load: async (caller, device) => {
      const now = clock.now();
      // The time is in the key because ages change and answers go stale.
      const keyOf = (stamp: string | undefined): string =>
        `${stamp} ${caller.country} ${caller.timeZone} ${quarterHourOf(now)}`;
      let copy = copies.get(caller.id);
      if (!copy || copy.key !== keyOf(await stampOf(caller.id))) {
        const row = await getRespondent(db, caller.id);
        copy = {
          key: keyOf(row.stamp),
          member: toRespondent(row, caller, now),
        };
        copies.set(caller.id, copy);
      }
      return { ...copy.member, device };
    },
    loadIn: async (tx, caller, device) => ({
      ...toRespondent(await getRespondent(tx, caller.id), caller, clock.now()),
      device,
    }),
  };
};
