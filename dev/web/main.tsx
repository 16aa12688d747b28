import App from '../../App';
import { paintPage, showPage } from '../../desktop/page';
import { createWebServices } from '../../drivers/web/createServices';
import { createWebMidi } from '../../drivers/web/midi';
import { DevPanel } from '../panel/DevPanel';
import { createDevServices } from '../rig/createDevServices';

const { services, rig } = createDevServices(createWebServices, createWebMidi());

showPage(
  <App services={services} onTheme={paintPage}>
    <DevPanel rig={rig} />
  </App>,
);
