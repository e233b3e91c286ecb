import { AppState } from 'react-native';
import { noticesOf } from '../../src/libs/live';
import { rootNavigation } from '../../src/services/navigation.service';

const paid = { type: 'withdrawal', id: 'one', method: 'email', status: 'paid' };
const replied = { type: 'ticket', id: 'one', news: 'reply' };
const confirmed = {
  type: 'balance',
  entry: { id: 'entry', source: 'survey', status: 'confirmed', coins: 500 },
};

test.each([
  [0, 'RequestStatus', 'one', 'active', paid],
  [1, 'RequestStatus', 'another', 'active', paid],
  [1, 'RequestStatus', 'one', 'background', paid],
  [0, 'Attempt', 'one', 'active', confirmed],
  [1, 'Attempt', 'one', 'background', confirmed],
  [0, 'Ticket', 'one', 'active', replied],
  [1, 'Ticket', 'another', 'active', replied],
  [1, 'Ticket', 'one', 'background', replied],
])(
  'news raises %i notices while %s shows %s and the app is %s',
  (count, name, id, appState, event) => {
    AppState.currentState = appState;
    rootNavigation.isReady = () => true;
    rootNavigation.getCurrentRoute = () => ({ name, params: { id } });

    expect(noticesOf(event)).toHaveLength(count);
  },
);
