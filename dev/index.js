import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import {
  createNativeMidi,
  createNativeServices,
} from '../drivers/native/createServices';
import { DevPanel } from './panel/DevPanel';
import { createDevServices } from './rig/createDevServices';

const { services, rig } = createDevServices(
  createNativeServices,
  createNativeMidi(),
);

function Root() {
  return (
    <App services={services}>
      <DevPanel rig={rig} />
    </App>
  );
}

AppRegistry.registerComponent(appName, () => Root);
