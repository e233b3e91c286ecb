import { useState } from 'react';
import type { Page } from '../../../contract/common';
import type { SurveyCard } from '../../../contract/surveys/schemas';
import { useServerEvent } from '../../libs/hooks/useServerEvent';
import { arrivedIds } from '../../libs/live/surveys.live';

/** Counts the matches that have arrived and that `pages` have not shown yet. */
export const useArrivals = (
  pages: Page<SurveyCard>[] = [],
): { count: number; clear(): void } => {
  const [waiting, setWaiting] = useState<string[]>([]);
  useServerEvent('surveys', event =>
    setWaiting(ids => [...new Set([...ids, ...arrivedIds(event)])]),
  );

  const shown = new Set(
    pages.flatMap(({ items }) => items.map(({ id }) => id)),
  );
  const unseen = waiting.filter(id => !shown.has(id));
  if (unseen.length < waiting.length) {
    setWaiting(unseen);
  }
  return {
    count: pages.length > 0 ? unseen.length : 0,
    clear: () => setWaiting([]),
  };
};
