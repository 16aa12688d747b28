import type { Option } from '../../../components/Option';
import { useAllProjects } from '../../../hooks/useAllProjects';
import { useAppSelector } from '../../../hooks/useStore';
import { hasMusic } from '../../../music/backup';
import { MODEL_NAMES } from '../../../music/models';
import { selectBackups } from '../../../state/backups/slice';
import { selectUnit } from '../../../state/connection/slice';
import { formatProjectTitle } from '../../../text/projectTitle';
import type { KitOrigin } from '../../../workflows/kits/createKit';

/** `value` is a project's id, or another key that is unique among the options. */
interface OriginOption extends Option<string> {
  origin: KitOrigin;
  /** Whether it is read from the connected unit. */
  isOnUnit?: boolean;
}

/** What a new kit can start from: empty pads first, then projects, then the projects of backups. */
export function useKitOrigins(): OriginOption[] {
  const views = useAllProjects();
  const backups = useAppSelector(selectBackups);
  const serial = useAppSelector(state => selectUnit(state)?.serial);
  const model = useAppSelector(state => state.settings.lastModel ?? 'ep133');

  const projectOptions = Object.values(views).flatMap(
    (view): OriginOption[] => {
      if (!view?.draft || !hasMusic(view.draft.staged)) {
        return [];
      }
      const { id, home, name, model: projectModel } = view.record;
      const suffix =
        home && projectModel ? ` (${MODEL_NAMES[projectModel]})` : '';
      return [
        {
          value: id,
          label: formatProjectTitle(home, name) + suffix,
          origin: { kind: 'project', id },
          isOnUnit: home !== null && home.serial === serial,
        },
      ];
    },
  );
  const backupOptions = backups.flatMap(({ id, name, projectNumbers }) =>
    projectNumbers.map((number): OriginOption => ({
      value: `${id}/${number}`,
      label: `Project ${number} of “${name}”`,
      origin: { kind: 'backup', id, number },
    })),
  );

  return [
    { value: 'empty', label: 'Empty pads', origin: { kind: 'empty', model } },
    ...projectOptions.sort((a, b) => a.label.localeCompare(b.label)),
    ...backupOptions,
  ];
}
