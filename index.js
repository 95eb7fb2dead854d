import 'react-native-get-random-values';
import './global.css';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { phoneDevice } from './services/phone/device';
import { phoneStorage } from './services/phone/storage';

function PhoneApp() {
  return <App storage={phoneStorage} device={phoneDevice} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
