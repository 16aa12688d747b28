import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ScorePassage } from '../../music/score';
import type { BackupId } from '../../storage/BackupStore';
import type { BounceId, BounceTarget } from '../../storage/BounceRecord';
import type { MidiPatternId } from '../../storage/MidiPatternStore';
import type { ProjectHome } from '../../storage/ProjectStore';
import type { PadId, ProjectNumber } from '../../types/ids';
import type { SoundReference } from '../../workflows/sampleEditor/loadSource';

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

/** Registered in every tab's stack, so that Back returns to the caller. */
export type SampleEditorRoutes = {
  /** Without `source`, the screen asks for a file or a sound. */
  SampleEditor: { source?: SoundReference };
};

/** Registered in the Device, Scenes and Play stacks, so that Back returns to the caller. */
export type PadsRoutes = SampleEditorRoutes & {
  /** `padToFill` is cleared once its sound picker is open. */
  Pads: { padToFill?: PadId } | undefined;
};

export type DeviceRoutes = BounceRoutes &
  PadsRoutes & {
    Device: undefined;
  };

export type ScenesRoutes = BounceRoutes &
  PadsRoutes & {
    Scenes: undefined;
    /** Shows the editor slice's scene: dispatch `editorMoved` before navigating. */
    Scene: undefined;
    /** Records into the editor slice's scene. */
    Record: undefined;
    ProjectSounds: undefined;
    /** `positionIndex` is selected initially. */
    Song: { positionIndex?: number };
  };

export type PlayRoutes = PadsRoutes & {
  /** `opensPadSheet` is cleared once the sheet is open. */
  Play: { opensPadSheet: boolean } | undefined;
};

export type SamplesRoutes = SampleEditorRoutes & {
  Samples: undefined;
};

export interface BackupTarget {
  kind: 'backup';
  id: BackupId;
  /** Opens one project of a system backup. */
  projectNumber?: ProjectNumber;
  /** The initial filter of a system backup's sounds. */
  soundQuery?: string;
}

/** What a detail page shows. Each kind of library item adds a member here and a case to `LibraryDetail`. */
export type LibraryTarget =
  | BackupTarget
  | { kind: 'midi'; id: MidiPatternId }
  | { kind: 'kit'; id: string };

export type BackupsRoutes = BounceRoutes &
  SampleEditorRoutes & {
    /** `target` is the detail shown beside the list in a wide window. */
    Backups: { target?: LibraryTarget } | undefined;
    LibraryDetail: { target: LibraryTarget };
  };

/** To open another tab's detail screen, pass `initial: false`, so that Back leads to that tab's first. */
export type TabRoutes = {
  DeviceTab: NavigatorScreenParams<DeviceRoutes> | undefined;
  ScenesTab: NavigatorScreenParams<ScenesRoutes> | undefined;
  PlayTab: NavigatorScreenParams<PlayRoutes> | undefined;
  SamplesTab: NavigatorScreenParams<SamplesRoutes> | undefined;
  BackupsTab: NavigatorScreenParams<BackupsRoutes> | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
  /** Without `home` it lists the versions of every project. */
  EarlierVersions: { home: ProjectHome } | undefined;
};

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
