import { LRUCache } from 'lru-cache';
import type { Survey } from './survey';

// Sizes are in characters of JSON.
const parts = new LRUCache<string, object>({
  maxSize: 2_000_000,
  sizeCalculation: (_part, json) => json.length,
  memoMethod: json => JSON.parse(json),
});

const shared = <Part extends object>(part: Part): Part =>
  parts.memo(JSON.stringify(part)) as Part;

/** Surveys repeat each other's conditions and lists, so a catalogue keeps one copy of each. */
export const withSharedParts = (survey: Survey): Survey => ({
  ...survey,
  countries: shared(survey.countries),
  devices: shared(survey.devices),
  qualifications: survey.qualifications.map(shared),
  fullQuotas: shared(survey.fullQuotas),
});
