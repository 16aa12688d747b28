import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { MemoryMeter } from '../../components/MemoryMeter';
import { Notice } from '../../components/Notice';
import { useConnection } from '../../hooks/useConnection';
import { useAppSelector } from '../../hooks/useStore';
import { useUnitClock } from '../../hooks/useUnitClock';
import { hasUsbAudio } from '../../music/models';
import type { LinkStatus, UnitInfo } from '../../services/DeviceLink';
import { idOfHome } from '../../storage/ProjectStore';
import { formatTempo } from '../../text/quantities';
import { SPACE } from '../../theme';
import { UnitSummary } from './UnitSummary';

interface Props {
  unit: UnitInfo;
}

function describeState(
  status: LinkStatus,
  unit: UnitInfo,
): ComponentProps<typeof UnitSummary>['state'] {
  if (status.state === 'connected' && status.restart) {
    return { label: 'Needs a restart', tone: 'warning' };
  }
  return unit.model
    ? { label: 'Connected', tone: 'good' }
    : { label: 'Read-only', tone: 'warning' };
}

function formatFirmware({ model, firmware }: UnitInfo): string {
  const supportsAudio = model !== null && hasUsbAudio({ model, firmware });
  return supportsAudio ? `OS ${firmware} · USB audio` : `OS ${firmware}`;
}

export function UnitCard({ unit }: Props): ReactElement {
  const { status } = useConnection();
  const projectId = idOfHome({ serial: unit.serial, number: unit.openProject });
  const storedTempo = useAppSelector(
    state => state.projects.views[projectId]?.draft?.stored.tempo,
  );
  const tempo = useUnitClock().tempo ?? storedTempo;
  return (
    <Card style={styles.card}>
      <UnitSummary
        model={unit.model}
        displayText={tempo === undefined ? undefined : formatTempo(tempo)}
        title={unit.product}
        state={describeState(status, unit)}
        details={[formatFirmware(unit), `Project ${unit.openProject} is open`]}
      />
      <MemoryMeter unit={unit} />
      {unit.model === null && (
        <Notice
          title="Padloft does not know this model yet"
          message="You can look at its projects and sounds. To keep them safe, nothing is written to it."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.m },
});
