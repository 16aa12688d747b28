/** The operations that share the restore journal, and so its Resume and Undo. */
export const JOURNAL_KINDS = [
  'restore',
  'commit',
  'load',
  'move',
  'delete',
  'replace',
  'chop',
] as const;
export type JournalKind = (typeof JOURNAL_KINDS)[number];

interface JournalWording {
  /** Also the imperative. */
  noun: string;
  gerund: string;
  pastTense: string;
}

const WORDING: Record<JournalKind, JournalWording> = {
  restore: { noun: 'restore', gerund: 'Restoring', pastTense: 'Restored' },
  commit: {
    noun: 'commit',
    gerund: 'Committing to',
    pastTense: 'Committed to',
  },
  load: { noun: 'load', gerund: 'Loading', pastTense: 'Loaded' },
  move: { noun: 'move', gerund: 'Moving', pastTense: 'Moved' },
  delete: { noun: 'delete', gerund: 'Deleting', pastTense: 'Deleted' },
  replace: { noun: 'replace', gerund: 'Replacing', pastTense: 'Replaced' },
  chop: { noun: 'chop', gerund: 'Chopping', pastTense: 'Chopped' },
};

export function getJournalWording(
  kind: JournalKind = 'restore',
): JournalWording {
  return WORDING[kind];
}
