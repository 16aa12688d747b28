import { scenesOf } from '../../src/music/blankProject';
import { slotsUsed } from '../../src/music/pads';
import type { Passage } from '../../src/music/timeline';
import type { SceneNumber, Slot } from '../../src/types/ids';
import type { Milliseconds } from '../../src/types/units';
import type { FakeSampler } from '../sampler/FakeSampler';
import { splitMessages } from '../sampler/wire/frames';
import type { DecodedContents } from './DecodedContents';
import { NoteVoices } from './NoteVoices';
import { SpeakerVoice, type SpeakerServices } from './SpeakerVoice';

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;

type Selection = SceneNumber | 'song';

/** Makes a fake sampler audible: received notes, auditions and its own sequencer. */
export class Speaker {
  private readonly noteVoices: NoteVoices;
  private auditionVoice: SpeakerVoice | null = null;
  private sequencerVoice: SpeakerVoice | null = null;
  private selection: Selection | null = null;

  constructor(
    private readonly services: SpeakerServices,
    private readonly sampler: FakeSampler,
    private readonly contents: DecodedContents,
  ) {
    this.noteVoices = new NoteVoices(services, contents);
    // Rendering takes time, so notes are taken when they are queued, not when they are due.
    sampler.unit.socket.queued.add((bytes, at) => {
      const time = Math.max(at, services.clock.now());
      splitMessages(bytes).forEach(message =>
        this.handleMessage(message, time),
      );
    });
    sampler.unit.socket.programLeft.add(() => this.noteVoices.silence());
    sampler.onAudition(slot => this.playAudition(slot));
    sampler.onPlaying(() => this.restartSequencer());
  }

  /** What Play loops: the last `select`, if the open project has it, or else its selected scene. */
  getSelection(): Selection {
    const project = this.contents.getProject();
    const { selection } = this;
    const isAvailable =
      selection === 'song' ||
      (selection !== null && selection <= scenesOf(project).length);
    return isAvailable ? selection : project.selectedScene;
  }

  select(selection: Selection): void {
    this.selection = selection;
    if (this.sampler.isPlaying) {
      this.sampler.play();
    }
  }

  silence(): void {
    this.noteVoices.silence();
    this.auditionVoice?.stop();
    this.sequencerVoice?.stop();
  }

  private handleMessage(
    [status, note, velocity]: Uint8Array,
    time: Milliseconds,
  ): void {
    const command = status & 0xf0;
    const isNote = command === NOTE_ON || command === NOTE_OFF;
    if (
      !isNote ||
      this.sampler.state !== 'running' ||
      this.sampler.faults.silent
    ) {
      return;
    }
    const channel = (status & 0x0f) + 1;
    for (const hit of this.sampler.unit.notes.resolveHits(channel, note)) {
      if (command === NOTE_ON && velocity > 0) {
        this.noteVoices.startNote(hit, velocity, time);
      } else {
        this.noteVoices.endNote(hit, time);
      }
    }
  }

  private playAudition(slot: Slot): void {
    const sound = this.contents.getSounds([slot]).get(slot);
    this.auditionVoice?.stop();
    if (sound) {
      this.auditionVoice = new SpeakerVoice(this.services, {
        kind: 'sound',
        sound,
      });
    }
  }

  private restartSequencer(): void {
    this.sequencerVoice?.stop();
    if (!this.sampler.isPlaying) {
      return;
    }
    const project = this.contents.getProject();
    const sounds = this.contents.getSounds(slotsUsed(project));
    const selection = this.getSelection();
    const passage: Passage =
      selection === 'song'
        ? { kind: 'song' }
        : { kind: 'scene', scene: selection };
    this.sequencerVoice = new SpeakerVoice(this.services, {
      kind: 'passage',
      project,
      passage,
      sounds,
    });
  }
}
