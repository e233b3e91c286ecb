import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import DevApp from './DevApp';

AppRegistry.registerComponent(name, () => DevApp);
