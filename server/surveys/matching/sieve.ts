/* eslint-disable no-bitwise -- A word of a bitset rules out 32 surveys at once. */
import { LRUCache } from 'lru-cache';
import { TypedFastBitSet } from 'typedfastbitset';
import {
  isWithinReach,
  meets,
  type Audience,
  type Person,
} from '../../../contract/surveys/matching';
import {
  TRAITS,
  type Answer,
  type Trait,
} from '../../../contract/surveys/questions';

const MAX_BITSETS = 1000;
const WORD = 32;
const FULL_WORD = ~0;

const countBits = (bits: number): number =>
  bits === 0 ? 0 : 1 + countBits(bits & (bits - 1));

/** The places that one answer rules out. Each word is worked out when first read, then shared by all who answered alike. */
class RuledOut {
  private readonly places = new TypedFastBitSet();
  private readonly knownWords = new TypedFastBitSet();

  constructor(private readonly rulesOut: (place: number) => boolean) {}

  word(index: number): number {
    if (!this.knownWords.has(index)) {
      this.knownWords.add(index);
      for (let place = index * WORD; place < (index + 1) * WORD; place++) {
        if (this.rulesOut(place)) {
          this.places.add(place);
        }
      }
    }
    return this.places.words[index] ?? 0;
  }
}

/** Cheaply sets aside surveys that the full rules would refuse. It never sets aside one that they would accept. */
export class Sieve {
  private readonly audiences: Audience[] = [];
  /** For each place, a bit for every trait that its qualifications ask about. */
  private readonly asked: number[] = [];
  // A `max` would set aside all its slots at once, in every order of every country.
  private readonly bitsets = new LRUCache<string, RuledOut>({
    maxSize: MAX_BITSETS,
    sizeCalculation: () => 1,
  });

  /** Gives the audience the next place. All are added before the first search. */
  add(audience: Audience): void {
    this.audiences.push(audience);
    this.asked.push(
      audience.qualifications.reduce(
        (bits, { question }) => bits | (1 << TRAITS.indexOf(question)),
        0,
      ),
    );
  }

  /** Visits the places from `start` on that may suit the person, for as long as `visit` returns true. */
  sift(
    person: Person,
    maxOpen: number,
    start: number,
    visit: (place: number) => boolean,
  ): void {
    const { asked } = this;
    const bitsets = this.bitsetsOf(person);
    const unknown = TRAITS.reduce(
      (bits, trait, index) =>
        person.facts[trait] === undefined ? bits | (1 << index) : bits,
      0,
    );

    for (let index = start >>> 5; index * WORD < asked.length; index++) {
      const ruledOut = bitsets.reduce(
        (word, bitset) =>
          word === FULL_WORD ? word : word | bitset.word(index),
        0,
      );
      for (let left = ~ruledOut; left !== 0; left &= left - 1) {
        const place = index * WORD + 31 - Math.clz32(left & -left);
        if (
          place >= start &&
          countBits((asked[place] ?? 0) & unknown) <= maxOpen &&
          !visit(place)
        ) {
          return;
        }
      }
    }
  }

  private bitsetsOf({ country, languages, device, facts }: Person): RuledOut[] {
    const reachKey = `${country} ${languages} ${device}`;
    const bitsets = [
      this.bitsets.get(reachKey) ??
        this.keep(
          reachKey,
          this.outOfReach({ country, languages, device, facts: {} }),
        ),
    ];
    for (const trait of TRAITS) {
      const answer = facts[trait];
      // Few people share a postcode, so that is left to the full rules.
      if (answer !== undefined && trait !== 'postcode') {
        const key = `${trait} ${answer}`;
        bitsets.push(
          this.bitsets.get(key) ?? this.keep(key, this.failedBy(trait, answer)),
        );
      }
    }
    return bitsets;
  }

  /** Also rules out the places past the last survey. */
  private outOfReach(person: Person): RuledOut {
    return new RuledOut(place => {
      const audience = this.audiences[place];
      return !audience || !isWithinReach(audience, person);
    });
  }

  private failedBy(trait: Trait, answer: Answer | null): RuledOut {
    const bit = 1 << TRAITS.indexOf(trait);
    return new RuledOut(
      place =>
        ((this.asked[place] ?? 0) & bit) !== 0 &&
        (this.audiences[place] as Audience).qualifications.some(
          one => one.question === trait && !meets(one, answer),
        ),
    );
  }

  private keep(key: string, bitset: RuledOut): RuledOut {
    this.bitsets.set(key, bitset);
    return bitset;
  }
}
