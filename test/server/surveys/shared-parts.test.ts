import { randomLcg } from 'd3-random';
import { expect, test } from 'vitest';
import { createPopulation } from '../../../bench/simulation/population';
import { withSharedParts } from '../../../server/surveys/supply/shared-parts';

test('surveys keep their content, and equal conditions become one object', () => {
  const population = createPopulation(randomLcg(1));
  const surveys = Array.from({ length: 200 }, (_, number) =>
    population.survey(String(number), 'panel'),
  );

  const kept = surveys.map(withSharedParts);

  const conditions = kept.flatMap(survey => survey.qualifications);
  const distinct = new Set(conditions.map(one => JSON.stringify(one))).size;
  expect(kept).toEqual(surveys);
  expect(distinct).toBeLessThan(conditions.length);
  expect(new Set(conditions).size).toBe(distinct);
});
