import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { phoneDeviceServices } from './src/services/device/phoneDeviceServices';

AppRegistry.registerComponent(appName, () => () => <App services={phoneDeviceServices} />);
