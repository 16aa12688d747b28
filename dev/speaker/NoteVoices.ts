import { getReleaseSeconds } from '../../src/music/envelopeTimes';
import { padAt } from '../../src/music/pads';
import type { Pad } from '../../src/music/project';
import { TICKS_PER_QUARTER } from '../../src/music/time';
import type { Milliseconds } from '../../src/types/units';
import type { Hit } from '../sampler/NoteInput';
import type { DecodedContents } from './DecodedContents';
import { SpeakerVoice, type SpeakerServices } from './SpeakerVoice';

/** With less notice than this a note plays late, because on time it would lose its attack. */
const MIN_LEAD_MS = 60;
/** A note is rendered before its end is known, and `endNote` stops it. */
const RENDERED_LENGTH = 32 * TICKS_PER_QUARTER;

interface ActiveNote {
  hit: Hit;
  pad: Pad;
  voice: SpeakerVoice;
}

function isSamePad(a: Hit, b: Hit): boolean {
  return a.group === b.group && a.pad === b.pad;
}

function isChokedBy(active: ActiveNote, hit: Hit, pad: Pad): boolean {
  if (isSamePad(active.hit, hit)) {
    return pad.playMode !== 'key';
  }
  return (
    active.hit.group === hit.group && active.pad.inMuteGroup && pad.inMuteGroup
  );
}

/** Plays MIDI notes on the pads of a fake sampler's open project. */
export class NoteVoices {
  private readonly activeNotes = new Set<ActiveNote>();

  constructor(
    private readonly services: SpeakerServices,
    private readonly contents: DecodedContents,
  ) {}

  startNote(hit: Hit, velocity: number, time: Milliseconds): void {
    const project = this.contents.getProject();
    const pad = padAt(project, hit);
    for (const active of this.activeNotes) {
      if (isChokedBy(active, hit, pad)) {
        active.voice.scheduleStop(time);
      }
    }
    const sounds = this.contents.getSounds([pad.slot]);
    const canStartOnTime = time - this.services.clock.now() >= MIN_LEAD_MS;
    const voice = new SpeakerVoice(
      this.services,
      {
        kind: 'pad',
        project,
        sounds,
        pad: hit,
        pitch: hit.pitch,
        velocity,
        length: RENDERED_LENGTH,
      },
      canStartOnTime ? time : undefined,
    );
    const note = { hit, pad, voice };
    this.activeNotes.add(note);
    voice.ended.then(() => this.activeNotes.delete(note));
  }

  endNote(endedHit: Hit, time: Milliseconds): void {
    for (const { hit, pad, voice } of this.activeNotes) {
      const isSameNote =
        isSamePad(hit, endedHit) && hit.pitch === endedHit.pitch;
      if (isSameNote && pad.playMode !== 'oneshot') {
        // A voice cannot fade, so it holds for half of the release.
        const holdMs = (getReleaseSeconds(pad.release) * 1000) / 2;
        voice.scheduleStop(time + holdMs);
      }
    }
  }

  silence(): void {
    this.activeNotes.forEach(note => note.voice.stop());
  }
}
