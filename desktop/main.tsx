import App from '../App';
import { createWebServices } from '../drivers/web/createServices';
import { createWebMidi } from '../drivers/web/midi';
import { paintPage, showPage } from './page';

const services = createWebServices(createWebMidi());

showPage(<App services={services} onTheme={paintPage} />);
