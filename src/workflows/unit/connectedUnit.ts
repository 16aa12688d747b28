import type { DeviceLink } from '../../services/DeviceLink';
import type { Serial } from '../../types/ids';

export function isUnitConnected(link: DeviceLink, serial: Serial): boolean {
  const status = link.status();
  return status.state === 'connected' && status.unit.serial === serial;
}
