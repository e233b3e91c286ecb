import accounts from './accounts.json';
import agent from './agent.json';
import bonuses from './bonuses.json';
import chat from './chat.json';
import common from './common.json';
import compete from './compete.json';
import offers from './offers.json';
import payouts from './payouts.json';
import profile from './profile.json';
import support from './support.json';
import surveys from './surveys.json';
import wallet from './wallet.json';

export default {
  accounts,
  agent,
  bonuses,
  chat,
  common,
  compete,
  offers,
  payouts,
  profile,
  support,
  surveys,
  wallet,
};
