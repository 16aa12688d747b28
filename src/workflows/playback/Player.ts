import { wrapIntoLoop } from '../../music/loopRange';
import type { UnrenderedPad } from '../../services/AudioEngine';
import type { Services } from '../../services/Services';
import { Listeners } from '../../types/Listeners';
import type { Seconds } from '../../types/units';
import { throwIfCancelled } from '../../types/work';
import { watchSuspension } from '../watchSuspension';
import { AudioFeeder } from './AudioFeeder';
import { openPlayable, type OpenedPlayable } from './openPlayable';
import type { LoadPlayable, Playable } from './Playable';

export interface PlayOptions {
  isLooping?: boolean;
  /** Measured from the start of the whole sound or passage, even if it has a `range`. */
  position?: Seconds;
}

export interface PlaybackState {
  status: 'idle' | 'loading' | 'playing';
  /** From 0 to 1 while loading, or null if the loader has reported none. */
  progress: number | null;
  /** The position at which playback ends or loops. 0 unless playing. */
  duration: Seconds;
  unrendered: readonly UnrenderedPad[];
}

const IDLE_STATE: PlaybackState = {
  status: 'idle',
  progress: null,
  duration: 0,
  unrendered: [],
};

interface Playback extends OpenedPlayable {
  playable: Playable;
  feeder: AudioFeeder;
  isLooping: boolean;
}

/** Plays one item at a time. Callers identify their item by an id of their choice. */
export class Player {
  private readonly changes = new Listeners();
  private id: string | null = null;
  private state = IDLE_STATE;
  private controller = new AbortController();
  private playback: Playback | null = null;

  readonly onChange = this.changes.add;

  constructor(
    private readonly services: Pick<
      Services,
      'audioEngine' | 'audioOutput' | 'clock' | 'host'
    >,
  ) {
    watchSuspension(services.host, isSuspended => {
      if (isSuspended) {
        this.stop();
      }
    });
  }

  getActiveId(): string | null {
    return this.id;
  }

  getState(id: string): PlaybackState {
    return id === this.id ? this.state : IDLE_STATE;
  }

  /** Returns null unless `id` is playing. */
  getPosition(id: string): Seconds | null {
    if (id !== this.id || !this.playback) {
      return null;
    }
    const { feeder, range, isLooping } = this.playback;
    const position = this.playback.position + feeder.getElapsedSeconds();
    return isLooping
      ? wrapIntoLoop(range, position)
      : Math.min(position, range.to);
  }

  /** Replaces the current item. Resolves when this one ends, is stopped or is sought. */
  play(
    id: string,
    load: LoadPlayable,
    options: PlayOptions = {},
  ): Promise<void> {
    this.stop();
    this.id = id;
    this.setState({ ...IDLE_STATE, status: 'loading' });
    return this.run(load, options);
  }

  /** Does nothing unless `id` is playing. Resolves like `play`. */
  async seek(id: string, position: Seconds): Promise<void> {
    if (id === this.id && this.playback) {
      const { playable, isLooping } = this.playback;
      await this.run(() => playable, { position, isLooping });
    }
  }

  /** Stops the current item. With an `id`, stops it only if it is that one. */
  stop(id: string | null = this.id): void {
    if (id === null || id !== this.id) {
      return;
    }
    this.abortRun();
    this.id = null;
    this.playback = null;
    this.setState(IDLE_STATE);
  }

  private abortRun(): void {
    this.controller.abort();
    this.playback?.feeder.stop();
  }

  private async run(load: LoadPlayable, options: PlayOptions): Promise<void> {
    this.abortRun();
    this.controller = new AbortController();
    const { signal } = this.controller;
    const onProgress = (fraction: number): void => {
      const progress = Math.floor(fraction * 100) / 100;
      if (!signal.aborted && progress !== this.state.progress) {
        this.setState({ ...this.state, progress });
      }
    };
    const releaseWakeLock = this.services.host.stayAwake();
    try {
      const playable = await load({ signal, onProgress });
      throwIfCancelled(signal);
      await this.playLoaded(playable, options, signal);
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      releaseWakeLock();
      if (!signal.aborted) {
        this.stop();
      }
    }
  }

  private async playLoaded(
    playable: Playable,
    { position = 0, isLooping = false }: PlayOptions,
    signal: AbortSignal,
  ): Promise<void> {
    const { audioEngine: engine, audioOutput, clock } = this.services;
    const sink = await audioOutput.open('system');
    try {
      throwIfCancelled(signal);
      const { sampleRate } = sink;
      const options = { engine, sampleRate, position, isLooping };
      const opened = openPlayable(playable, options);
      const feeder = new AudioFeeder(clock, sink, opened.reader);
      this.playback = { ...opened, playable, feeder, isLooping };
      this.setState({
        status: 'playing',
        progress: null,
        duration: opened.range.to,
        unrendered: opened.unrendered,
      });
      await feeder.play();
    } finally {
      sink.close();
    }
  }

  private setState(state: PlaybackState): void {
    this.state = state;
    this.changes.emit();
  }
}
