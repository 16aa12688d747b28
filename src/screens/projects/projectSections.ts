import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import { MODEL_NAMES } from '../../music/models';
import type { UnitInfo } from '../../services/DeviceLink';
import { choiceOfHome, type ProjectChoice } from '../../state/projects/slice';
import type { ProjectRecord } from '../../storage/ProjectStore';
import type { Serial } from '../../types/ids';

interface ProjectSection {
  title: string;
  choices: ProjectChoice[];
}

function buildConnectedSection({ product, serial }: UnitInfo): ProjectSection {
  return {
    title: `On the ${product}`,
    choices: numbersUpTo(PROJECT_COUNT).map(number =>
      choiceOfHome({ serial, number }),
    ),
  };
}

function buildDisconnectedSections(
  records: readonly ProjectRecord[],
  connectedSerial?: Serial,
): ProjectSection[] {
  const sections = new Map<Serial, ProjectSection>();
  const sortedRecords = [...records].sort(
    (a, b) => (a.home?.number ?? 0) - (b.home?.number ?? 0),
  );
  for (const { id, home, model } of sortedRecords) {
    if (!home || home.serial === connectedSerial) {
      continue;
    }
    const product = model ? MODEL_NAMES[model] : 'Unit';
    const section = sections.get(home.serial) ?? {
      title: `${product} ${home.serial} · not connected`,
      choices: [],
    };
    section.choices.push({ id, home });
    sections.set(home.serial, section);
  }
  return [...sections.values()];
}

/** The connected unit's projects, then app-only projects (newest first), then those of each other unit. */
export function buildProjectSections(
  records: readonly ProjectRecord[],
  unit: UnitInfo | null,
): ProjectSection[] {
  const appOnlyRecords = records
    .filter(record => record.home === null)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  const sections = [
    ...(unit ? [buildConnectedSection(unit)] : []),
    { title: 'Only in Padloft', choices: appOnlyRecords },
    ...buildDisconnectedSections(records, unit?.serial),
  ];
  return sections.filter(section => section.choices.length > 0);
}
