import uuid from 'react-native-uuid';
import type { Edit, StagedEdit } from '../music/edits/edit';
import type { IsoTime } from '../types/units';

export function newId(): string {
  return uuid.v4();
}

export function withNewId(edit: Edit): StagedEdit {
  return { ...edit, id: newId() };
}

export function timeNow(): IsoTime {
  return new Date().toISOString();
}
