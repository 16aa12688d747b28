/** Musical time: 96 to a quarter note. */
export type Ticks = number;
export type Bars = number;
export type Bpm = number;
export type Seconds = number;
export type Milliseconds = number;
/** One sample for each channel. */
export type Frames = number;
export type Hertz = number;
export type ByteCount = number;
/** 0 to 127; 60 is C4. */
export type MidiPitch = number;
/** ISO 8601 in UTC. */
export type IsoTime = string;
