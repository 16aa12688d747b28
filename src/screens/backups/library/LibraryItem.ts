import type { IconShape } from '../../../components/Icon';
import type { IsoTime } from '../../../types/units';
import type { LibraryTarget } from '../../navigation/routes';
import type { StatusLabel } from '../describeBackup';

/** One row of the Backups list, of any kind. */
export interface LibraryItem {
  target: LibraryTarget;
  /** The label of its filter chip, such as "Projects". */
  category: string;
  icon: IconShape;
  title: string;
  detail: string;
  status: StatusLabel | null;
  createdAt: IsoTime;
}
