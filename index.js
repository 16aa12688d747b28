import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import {
  createNativeMidi,
  createNativeServices,
} from './drivers/native/createServices';

const services = createNativeServices(createNativeMidi());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
