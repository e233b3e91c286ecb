import { subHours } from 'date-fns';
import { findMemberByEmail } from '../../server/accounts/members.queries';
import { TEST_LOGINS } from '../routes.contract';
import type { Stage } from '../stage';
import { bonusSeeder } from './bonuses.seed';
import { signInCast } from './cast';
import { chatSeeder } from './chat.seed';
import { competeSeeder } from './compete.seed';
import { offerSeeder } from './offers.seed';
import { payoutSeeder } from './payouts.seed';
import { supportSeeder } from './support.seed';
import { surveySeeder } from './surveys.seed';

const SEEDERS = [
  bonusSeeder,
  surveySeeder,
  offerSeeder,
  competeSeeder,
  payoutSeeder,
  supportSeeder,
  chatSeeder,
];
const DAYS = 29;
// Each day starts this early, so that today's events end before the present.
const HEAD_START_HOURS = 3;

/** Plays a month of sample life through the real API, unless that was done before. */
export const seedOnce = async (stage: Stage): Promise<void> => {
  const { core, clock } = stage;
  if (await findMemberByEmail(core.db, TEST_LOGINS.member.email)) {
    return;
  }
  const goBack = (daysAgo: number): void =>
    clock.set(subHours(new Date(), daysAgo * 24 + HEAD_START_HOURS));

  goBack(DAYS);
  for (const seeder of SEEDERS) {
    await seeder.configure?.(stage);
  }
  const cast = await signInCast(stage);
  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
    for (const seeder of SEEDERS) {
      goBack(daysAgo);
      await seeder.liveDay?.(stage, cast, daysAgo);
    }
  }

  clock.set(new Date());
  await core.jobs.runAll();
  for (const seeder of SEEDERS) {
    await seeder.finish?.(stage, cast);
    clock.set(new Date());
  }
  await core.mail.job.run();
  stage.mailbox.received.length = 0;
};
