import { outside } from '../archive/flaws';
import { PLAY_MODES, TIME_MODES } from '../archive/padRecord';
import type { Metadata } from '../contents';
import { refuseUnless } from '../objections';
import { hasOs25 } from '../profile';
import type { Profile } from '../profile';

type Rule = (value: Metadata[string]) => boolean;
type Rules = Record<string, Rule | undefined>;

const LAST_FRAME = 2 ** 32 - 1;

function between(low: number, high: number): Rule {
  return value => typeof value === 'number' && !outside(value, low, high);
}

function whole(low: number, high: number): Rule {
  return value => Number.isInteger(value) && between(low, high)(value);
}

/** The last word of each list of modes is one that only some units know. */
function wordOf(modes: string[], knowsLast: boolean): Rule {
  const known = knowsLast ? modes : modes.slice(0, -1);
  return value => typeof value === 'string' && known.includes(value);
}

const TRIM: Rules = {
  'sample.start': whole(0, LAST_FRAME),
  'sample.end': whole(0, LAST_FRAME),
};

const MULTI_SAMPLE: Rules = {
  'sample.mode': value => value === 'multi',
  regions: value => Array.isArray(value) && !outside(value.length, 1, 8),
};

function voiceRules(profile: Profile): Rules {
  return {
    'sound.playmode': wordOf(PLAY_MODES, profile.model === 'ep40'),
    'time.mode': wordOf(TIME_MODES, hasOs25(profile)),
    'sound.amplitude': whole(0, 200),
    'sound.pan': whole(-16, 16),
    'sound.pitch': between(-12, 12),
    'envelope.attack': whole(0, 255),
    'envelope.release': whole(0, 255),
  };
}

function enforce(rules: Rules, changes: Metadata): void {
  for (const [key, value] of Object.entries(changes)) {
    const rule = rules[key];
    refuseUnless(rule, `cannot set ${key}`);
    refuseUnless(rule(value), `invalid value for ${key}`);
  }
}

export function checkSoundChanges(changes: Metadata, profile: Profile): void {
  const rules: Rules = {
    ...voiceRules(profile),
    ...(hasOs25(profile) ? TRIM : {}),
    ...(profile.model === 'ep133' ? {} : MULTI_SAMPLE),
    name: value => typeof value === 'string' && /^[ -~]{0,16}$/.test(value),
    channels: whole(1, 2),
    samplerate: whole(1, 65535),
    'sound.loopstart': whole(-1, LAST_FRAME),
    'sound.loopend': whole(-1, LAST_FRAME),
    'sound.rootnote': whole(0, 127),
    'sound.bpm': between(1, 999),
    'sound.bars': between(0, 999),
  };
  enforce(rules, changes);
}

export function checkPadChanges(changes: Metadata, profile: Profile): void {
  const rules: Rules = {
    ...voiceRules(profile),
    ...TRIM,
    sym: whole(0, profile.model === 'ep40' ? 1009 : 999),
    'sound.mutegroup': value => typeof value === 'boolean',
    'midi.channel': whole(0, 16),
  };
  enforce(rules, changes);
}
