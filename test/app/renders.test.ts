import { screen, waitFor } from '@testing-library/react-native/pure';
import { Text } from 'react-native';
import { bonusRoutes } from '../../contract/bonuses/routes';
import { earn, openApp, settle, signIn } from './support/app';
import { network } from './support/network';

/** The wording of every `<Text>` that has rendered since Home came to rest. */
let redrawn;
let member;

const { render } = Text.prototype;

const COUNTDOWNS = /\d:\d\d|\d (h|d|days?)\b|tomorrow/;
const BALANCE = /^(Your balance|\$?[\d.]+)$/;
// It begins with the glyph of a bell.
const TOAST = /^(\u{F009A}|Offer confirmed|Added to your wallet.*|Open)$/u;
const MISSION = /^Mission|steps/;

const redrawnApartFrom = (...expected) => [
  ...new Set(redrawn.filter(text => !expected.some(one => one.test(text)))),
];

beforeEach(async () => {
  member = await signIn();
  await member.call(bonusRoutes.claimDaily);
  await openApp(member);
  await waitFor(() => expect(network.socket.readyState).toBe(WebSocket.OPEN));
  await settle();

  redrawn = [];
  Text.prototype.render = function () {
    redrawn.push([this.props.children].flat().join(''));
    return render.call(this);
  };
});

afterEach(() => {
  Text.prototype.render = render;
});

test("a countdown's tick renders only the countdown", async () => {
  await waitFor(() => expect(redrawn.length).toBeGreaterThan(2));

  expect(redrawnApartFrom(COUNTDOWNS)).toEqual([]);
});

test('a balance event renders only the balance, its toast and the mission that it moves', async () => {
  await earn(member, 60);
  await screen.findByLabelText('75 coins');
  await settle();

  expect(redrawn).toContain('75');
  expect(redrawnApartFrom(COUNTDOWNS, BALANCE, TOAST, MISSION)).toEqual([]);
});
