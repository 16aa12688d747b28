import type { NoteTemplate } from '../music/tuning/noteTemplates';
import type { IsoTime } from '../types/units';
import { RecordCollection } from './RecordCollection';
import type { Records } from './Records';
import { isNoteTemplateRecord } from './recordValidators';

export interface NoteTemplateRecord extends NoteTemplate {
  updatedAt: IsoTime;
}

export function openNoteTemplateStore(
  records: Records,
): Promise<RecordCollection<NoteTemplateRecord>> {
  return RecordCollection.open(records, {
    name: 'note_templates',
    isValid: isNoteTemplateRecord,
  });
}
