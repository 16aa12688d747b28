import type { DeviceLink, UnitInfo } from '../../services/DeviceLink';
import { createNoDeviceError } from '../../text/unitErrors';
import { AppError } from '../../types/errors';
import type { Serial } from '../../types/ids';

export function isUnitConnected(link: DeviceLink, serial: Serial): boolean {
  const status = link.status();
  return status.state === 'connected' && status.unit.serial === serial;
}

/** The connected unit, which must be the one with this serial number if one is given. */
export function requireUnit(link: DeviceLink, serial?: Serial): UnitInfo {
  const status = link.status();
  if (status.state !== 'connected') {
    throw createNoDeviceError();
  }
  if (serial !== undefined && status.unit.serial !== serial) {
    throw new AppError(
      'otherUnit',
      `This belongs to another unit. Connect the one with serial number ${serial}.`,
    );
  }
  return status.unit;
}

/** Lets a job that will write fail before it stops the unit's playback for nothing. */
export function requireWritableUnit(
  link: DeviceLink,
  serial?: Serial,
): UnitInfo {
  const unit = requireUnit(link, serial);
  const status = link.status();
  if (status.state === 'connected' && status.restart) {
    throw new AppError('needsRestart', 'Switch the unit off and on first.');
  }
  return unit;
}
