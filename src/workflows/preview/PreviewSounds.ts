import type { SoundsBySlot } from '../../services/AudioEngine';
import type { ProjectId, ProjectRecord } from '../../storage/ProjectStore';
import type { Group, Slot } from '../../types/ids';
import type { PreviewPlan } from './previewPlan';
import type { PreviewContext } from './PreviewState';

function listSlots(plan: PreviewPlan, groups: readonly Group[]): Slot[] {
  return [...new Set(groups.flatMap(group => plan.slotsByGroup[group]))];
}

/** The sounds that one Preview has loaded so far. */
export class PreviewSounds {
  sounds: SoundsBySlot = new Map();
  /** A slot is requested from the unit once, since its sound may have been deleted. */
  private readonly requestedSlots = new Set<Slot>();

  constructor(
    private readonly context: PreviewContext,
    private readonly projectId: ProjectId,
    private readonly signal: AbortSignal,
    private readonly onProgress: (progress: number | null) => void,
  ) {}

  /** Loads the sounds of the plan's `appGroups`. For `pendingGroups` it only reads the cache. */
  async load(plan: PreviewPlan): Promise<void> {
    const { projectSounds } = this.context;
    const { appGroups, pendingGroups } = plan.routing;
    const missingSlots = this.listMissingSlots(plan, appGroups);
    this.add(await projectSounds.loadCached(this.getRecord(), missingSlots));

    const groups = appGroups.filter(group => !pendingGroups.includes(group));
    const slots = this.listMissingSlots(plan, groups);
    if (slots.length > 0 && plan.routing.obstacle !== 'noUnit') {
      await this.fetch(slots, this.onProgress);
      this.onProgress(null);
    }
  }

  /** Fetches the sounds of the `pendingGroups`, until the unit is ready to play them itself. */
  async fetchPending(
    plan: PreviewPlan,
    isUnitReady: () => boolean,
  ): Promise<void> {
    const slots = this.listMissingSlots(plan, plan.routing.pendingGroups);
    for (let index = 0; index < slots.length && !isUnitReady(); index++) {
      await this.fetch([slots[index]], progress =>
        this.onProgress((index + progress) / slots.length),
      );
    }
    this.onProgress(null);
  }

  private async fetch(
    slots: readonly Slot[],
    onProgress: (progress: number) => void,
  ): Promise<void> {
    const { projectSounds } = this.context;
    const options = { signal: this.signal, onProgress };
    slots.forEach(slot => this.requestedSlots.add(slot));
    onProgress(0);
    this.add(await projectSounds.load(this.getRecord(), slots, options));
  }

  private listMissingSlots(
    plan: PreviewPlan,
    groups: readonly Group[],
  ): Slot[] {
    return listSlots(plan, groups).filter(
      slot => !this.sounds.has(slot) && !this.requestedSlots.has(slot),
    );
  }

  private add(sounds: SoundsBySlot): void {
    if (sounds.size > 0) {
      this.sounds = new Map([...this.sounds, ...sounds]);
    }
  }

  private getRecord(): ProjectRecord {
    return this.context.drafts.current(this.projectId).record;
  }
}
