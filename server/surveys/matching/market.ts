import { MAX_OPEN_QUESTIONS } from '../../../contract/surveys/matching';
import {
  compareBy,
  surveyOrderSchema,
  type Ranked,
  type SurveyOrder,
} from '../../../contract/surveys/ranking';
import { inSlices } from '../../libs/slices';
import { matchOf, type Listing, type Match, type Seeker } from './listing';
import { Sieve } from './sieve';

export interface Search {
  order: SurveyOrder;
  limit: number;
  /** In epoch milliseconds. */
  now: number;
  /** Only what ranks below this. */
  after?: Ranked;
  maxOpen?: number;
  /** Surveys from outside the market, to be ranked among its own. */
  extra?: Listing[];
}

/** The surveys in one order, with a sieve over their places in it. */
interface Shelf {
  listings: Listing[];
  sieve: Sieve;
}

const buildShelf = async (
  order: SurveyOrder,
  candidates: Listing[],
  isCurrent: (listing: Listing) => boolean,
): Promise<Shelf> => {
  const listings: Listing[] = [];
  const sieve = new Sieve();
  const compare = compareBy(order);
  await inSlices(candidates, slice =>
    listings.push(...slice.filter(isCurrent).sort(compare)),
  );
  // By now it is a few sorted runs, which the sort only has to merge.
  listings.sort(compare);
  await inSlices(listings, slice =>
    slice.forEach(({ survey }) => sieve.add(survey)),
  );
  return { listings, sieve };
};

/** The first place whose listing passes a test that, once passed, stays passed. */
const firstPlace = (
  listings: Listing[],
  passes: (listing: Listing) => boolean,
): number => {
  let [low, high] = [0, listings.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(listings[middle] as Listing)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
};

/** One country's live surveys. It never changes, so requests can use it while the next is built. */
export class Market {
  static readonly EMPTY = new Market(new Map());

  private constructor(private readonly shelves: Map<SurveyOrder, Shelf>) {}

  /** The market with `added`, and without whatever is no longer current. */
  async with(
    added: Listing[],
    isCurrent: (listing: Listing) => boolean = () => true,
  ): Promise<Market> {
    const shelves = new Map<SurveyOrder, Shelf>();
    for (const order of surveyOrderSchema.options) {
      const kept = this.shelves.get(order)?.listings ?? [];
      shelves.set(
        order,
        await buildShelf(order, kept.concat(added), isCurrent),
      );
    }
    return new Market(shelves);
  }

  /** Reads down the ranking only until it has `limit` matches, so the market's size hardly matters. */
  search(seeker: Seeker, search: Search): Match[] {
    const {
      order,
      limit,
      now,
      after,
      maxOpen = MAX_OPEN_QUESTIONS,
      extra = [],
    } = search;
    const compare = compareBy(order);
    const isAhead = (listing: Listing): boolean =>
      !after || compare(listing, after) > 0;
    const matches: Match[] = [];
    const consider = (listing: Listing): void => {
      const match = matchOf(listing, seeker, now);
      if (match && match.open.length <= maxOpen) {
        matches.push(match);
      }
    };

    const shelf = this.shelves.get(order);
    if (shelf) {
      const { listings, sieve } = shelf;
      const start = after ? firstPlace(listings, isAhead) : 0;
      sieve.sift(seeker, maxOpen, start, place => {
        consider(listings[place] as Listing);
        return matches.length < limit;
      });
    }
    if (extra.length === 0) {
      return matches;
    }
    extra.filter(isAhead).forEach(consider);
    return matches
      .sort((a, b) => compare(a.listing, b.listing))
      .slice(0, limit);
  }
}
