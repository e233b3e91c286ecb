import App from '../../src/App';
import { localPush } from './local-push';
import LocalAd from './LocalAd';
import LocalOfferwall, { localOfferwall } from './LocalOfferwall';

/** The app with local stand-ins for its vendors. */
const DevApp: React.FC = () => (
  <>
    <App push={localPush} offerwall={localOfferwall} Ad={LocalAd} />
    <LocalOfferwall />
  </>
);

export default DevApp;
