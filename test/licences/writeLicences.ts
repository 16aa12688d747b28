import fs from 'node:fs';
import { collectLicences, LICENCES_PATH } from './collectLicences';

fs.writeFileSync(
  LICENCES_PATH,
  `${JSON.stringify(collectLicences(), null, 2)}\n`,
);
