export const MODELS = ['ep133', 'ep40', 'ep1320'] as const;
export type Model = (typeof MODELS)[number];

export const GROUPS = ['A', 'B', 'C', 'D'] as const;
export type Group = (typeof GROUPS)[number];

/** 1 to 12, counted from the keypad's top left. Users see the key: pad 1 is "7". */
export type PadNumber = number;

export interface PadId {
  group: Group;
  pad: PadNumber;
}

/** 1 to 9. */
export type ProjectNumber = number;
/** 1 to 99. */
export type SceneNumber = number;
/** 1 to 99, within a group. */
export type PatternNumber = number;
/** A group and two digits, such as `B02`. */
export type PatternId = `${Group}${string}`;
/** 1 to 999. A pad holds 0 for none, and 1000 to 1009 for a Supertone engine. */
export type Slot = number;
/** A unit's serial number. People own two units, so it keys all that belongs to one. */
export type Serial = string;
/** The SHA-256 of a file's bytes, in lower-case hex. */
export type ContentId = string;
