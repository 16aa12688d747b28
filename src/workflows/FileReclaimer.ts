import type { ContentStore } from '../storage/ContentStore';
import type { ContentId } from '../types/ids';
import type { JobRunner } from './jobs/JobRunner';

/** Frees the content files of deleted or abandoned items, once no job or Undo can need them. */
export class FileReclaimer {
  private readonly releasedIds = new Set<ContentId>();
  private isUndoOffered = false;

  constructor(
    private readonly content: ContentStore,
    private readonly jobs: JobRunner,
  ) {
    jobs.onChange(() => this.sweepIfIdle());
  }

  /** Files that another record refers to are kept. Offer an Undo before calling this. Never rejects. */
  releaseFiles(ids: readonly ContentId[]): Promise<void> {
    ids.forEach(id => this.releasedIds.add(id));
    return this.sweepIfIdle();
  }

  setUndoOffered(isUndoOffered: boolean): void {
    this.isUndoOffered = isUndoOffered;
    this.sweepIfIdle();
  }

  private async sweepIfIdle(): Promise<void> {
    if (
      this.releasedIds.size === 0 ||
      this.isUndoOffered ||
      this.jobs.isBusy()
    ) {
      return;
    }
    const ids = [...this.releasedIds];
    this.releasedIds.clear();
    // The sweep at the next start retries any file that cannot be removed now.
    await this.content.sweepWhileIdle(ids).catch(() => {});
  }
}
