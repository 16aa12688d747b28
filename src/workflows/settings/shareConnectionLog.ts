import { strToU8 } from 'fflate';
import { version } from '../../../package.json';
import type { Context } from '../Context';
import { createScratchPath } from '../files/createScratchPath';

export async function shareConnectionLog({
  link,
  services,
}: Context): Promise<void> {
  const header = `Padloft ${version} (${services.host.deviceClass})`;
  const lines = link.log().map(({ time, text }) => `${time} ${text}`);
  const path = createScratchPath('txt');
  await services.files.write(path, strToU8([header, ...lines, ''].join('\n')));
  await services.documents.share(
    path,
    'Padloft connection log.txt',
    'text/plain',
  );
}
