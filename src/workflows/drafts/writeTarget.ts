import type { WriteTarget } from '../../formats/project/encodeProject';
import { isKnownToHaveSongs } from '../../music/models';
import type { UnitIdentity } from '../../services/DeviceLink';
import type { UnitStore } from '../../storage/UnitStore';
import { AppError } from '../../types/errors';

/** The form that projects must have for this unit. */
export function writeTargetOf(
  units: UnitStore,
  unit: Pick<UnitIdentity, 'serial' | 'model' | 'firmware'>,
): WriteTarget {
  const { serial, model, firmware } = unit;
  if (!model) {
    throw new AppError(
      'readOnly',
      'Padloft does not know this model, so it only reads from it.',
    );
  }
  const hasSongs =
    isKnownToHaveSongs({ model, firmware }) || units.get(serial).holdsSongs;
  return { model, firmware, hasSongs };
}
