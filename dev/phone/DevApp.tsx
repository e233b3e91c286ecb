import App from '../../src/App';
import { localPush } from './local-push';
import LocalAd from './LocalAd';

/** The app with local stand-ins for its vendors. */
const DevApp: React.FC = () => <App push={localPush} Ad={LocalAd} />;

export default DevApp;
