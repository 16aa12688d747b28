import type * as Picker from '@react-native-documents/picker';

export function isPickerCancellation(
  picker: typeof Picker,
  error: unknown,
): boolean {
  return (
    picker.isErrorWithCode(error) &&
    error.code === picker.errorCodes.OPERATION_CANCELED
  );
}
