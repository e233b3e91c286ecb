import { randomInt } from 'node:crypto';

const TRAITS =
  'Amber Bold Brave Bright Brisk Calm Clever Eager Gentle Golden Happy Keen Kind Lively Lucky Mellow Merry Nimble Noble Quiet Silver Sunny Swift Witty';
const ANIMALS =
  'Badger Crane Dolphin Eagle Falcon Finch Fox Gazelle Hare Heron Ibis Koala Lark Lynx Marten Oryx Otter Panda Puffin Robin Swan Tiger Toucan Wren';

const oneOf = (words: string): string | undefined => {
  const choices = words.split(' ');
  return choices[randomInt(choices.length)];
};

/** Other members see it, so it takes nothing from the email. */
export const generateDisplayName = (): string =>
  `${oneOf(TRAITS)}${oneOf(ANIMALS)}${randomInt(10, 100)}`;
