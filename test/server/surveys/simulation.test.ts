import { expect, test } from 'vitest';
import { simulate } from '../../../bench/simulation/simulate';

const setup = {
  seed: 7,
  members: 40,
  days: 2,
  surveysPerDay: 100,
  places: Infinity,
};

test('the simulation repeats for a seed, and matching spares members screen-outs', async () => {
  const design = { matched: true, order: 'likely' };
  const matched = await simulate(setup, design);
  expect(await simulate(setup, design)).toEqual(matched);

  const unmatched = await simulate(setup, { matched: false, order: 'best' });
  expect(matched.screenOutsPerHour).toBeLessThan(
    unmatched.screenOutsPerHour / 2,
  );
  expect(matched.coinsPerHour).toBeGreaterThan(unmatched.coinsPerHour);
});
