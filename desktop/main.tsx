import App from '../App';
import { createWebServices } from '../drivers/web/createServices';
import { createWebMidi } from '../drivers/web/midi';
import { AppUpdater } from './AppUpdater';
import { ScreenPreloader } from './deferredScreens';
import { paintPage, showPage } from './page';
import { UpdateNotice } from './UpdateNotice';

const services = createWebServices(createWebMidi());
const updater = new AppUpdater();

showPage(
  <App services={services} onTheme={paintPage}>
    <ScreenPreloader />
    <UpdateNotice updater={updater} />
  </App>,
);
