import App from '../../App';
import { paintPage, showPage } from '../../desktop/page';
import { systemClock } from '../../drivers/systemClock';
import { createWebServices } from '../../drivers/web/createServices';
import { demoContents } from '../demo/demoContents';
import { FakeCable } from '../sampler/FakeCable';
import { FakeSampler } from '../sampler/FakeSampler';

const cable = new FakeCable();
cable.plug(
  new FakeSampler({ clock: systemClock, contents: demoContents('ep133') }),
);

showPage(<App services={createWebServices(cable)} onTheme={paintPage} />);
