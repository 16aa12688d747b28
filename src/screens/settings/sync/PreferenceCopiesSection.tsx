import { format } from 'date-fns/format';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useSyncExternalStore, type ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { getOriginalId, UNKNOWN_TIME } from '../../../formats/sync/SyncRecord';
import { useAppDispatch } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { MODEL_NAMES } from '../../../music/models';
import type { DefaultPadSettings } from '../../../music/samples/defaultPadSettings';
import {
  deletePreferenceCopy,
  restorePreferenceCopy,
} from '../../../state/sync';
import type { PreferenceCopyRecord } from '../../../storage/PreferenceCopyStore';
import type { Model } from '../../../types/ids';
import {
  isSyncedSettingKey,
  type SyncedSettingKey,
} from '../../../workflows/sync/adapters/settingAdapter';
import { formatPadSettings } from '../formatPadSettings';

const SETTING_LABELS: Record<SyncedSettingKey, string> = {
  themeOverride: 'Theme',
  largeSceneGrid: 'Large scenes grid',
  defaultPadSettings: 'Default pad settings',
};

function formatCopyTitle(copyId: string): string {
  const id = getOriginalId(copyId);
  return isSyncedSettingKey(id) ? SETTING_LABELS[id] : `Chord button: ${id}`;
}

function formatCopyValue({
  id,
  intervals = [],
  setting,
}: PreferenceCopyRecord): string {
  switch (getOriginalId(id)) {
    case 'themeOverride':
      return setting ? MODEL_NAMES[setting as Model] : 'Follows the unit';
    case 'largeSceneGrid':
      return setting ? 'On' : 'Off';
    case 'defaultPadSettings':
      return formatPadSettings(setting as DefaultPadSettings);
    default:
      return `Semitones ${intervals.join(', ')}`;
  }
}

function formatCopyDetail(copy: PreferenceCopyRecord): string {
  const value = formatCopyValue(copy);
  return copy.updatedAt === UNKNOWN_TIME
    ? value
    : `${value}\n${format(copy.updatedAt, 'd MMM yyyy, HH:mm')}`;
}

export function PreferenceCopiesSection(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { preferenceCopies } = useWorkflows();
  const copies = useSyncExternalStore(
    preferenceCopies.onChange,
    preferenceCopies.listRecords,
  );
  if (copies.length === 0) {
    return null;
  }
  return (
    <Section title="Backup copies">
      <RowGroup>
        {copies.map(copy => {
          const title = formatCopyTitle(copy.id);
          return (
            <Row
              key={copy.id}
              title={title}
              detail={formatCopyDetail(copy)}
              actions={
                <>
                  <IconButton
                    icon={RotateCcw}
                    label={`Restore ${title}`}
                    onPress={() => dispatch(restorePreferenceCopy(copy))}
                  />
                  <IconButton
                    icon={Trash}
                    label={`Delete the copy of ${title}`}
                    onPress={() => dispatch(deletePreferenceCopy(copy))}
                  />
                </>
              }
            />
          );
        })}
      </RowGroup>
      <Text variant="small" tone="soft">
        These were changed on two devices at once. The newer change is in use,
        and the older is kept here.
      </Text>
    </Section>
  );
}
