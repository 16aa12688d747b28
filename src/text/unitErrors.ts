import { AppError } from '../types/errors';

export function createNoDeviceError(): AppError {
  return new AppError('noDevice', 'Connect a device');
}
