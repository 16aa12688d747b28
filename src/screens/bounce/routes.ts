import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ScorePassage } from '../../music/score';
import type { BackupId } from '../../storage/BackupStore';
import type { BounceId, BounceTarget } from '../../storage/BounceRecord';
import type { ProjectNumber } from '../../types/ids';

export interface BounceParams {
  /** Without it, the source is the app's chosen project. */
  backup?: { backupId: BackupId; projectNumber: ProjectNumber };
  /** The initial selections. */
  passage?: ScorePassage;
  target?: BounceTarget;
}

/** Registered in the Device, Scenes and Backups stacks, so that Back returns to the caller. */
export type BounceRoutes = {
  Bounce: BounceParams;
  BounceResult: { bounceId: BounceId; opensRecorder?: boolean };
};

export function useBounceNavigation(): NavigationProp<BounceRoutes> {
  return useNavigation<NavigationProp<BounceRoutes>>();
}
