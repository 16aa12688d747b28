import { useCallback, type ReactElement } from 'react';
import { Text } from '../../components/Text';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useWorkflows } from '../../hooks/useWorkflows';
import { formatSoundKey } from '../../music/sampleEdit/soundKey';
import type { SoundInfo } from '../../music/sound';
import { SoundKeyStore } from '../../storage/SoundKeyStore';

interface Props {
  info: SoundInfo;
}

/** The key that was detected on upload or set in the editor. Renders nothing without one. */
export function StoredKeyText({ info }: Props): ReactElement | null {
  const { records } = useWorkflows();
  const key = useAsyncValue(
    useCallback(
      () => new SoundKeyStore(records).readKey(info),
      [records, info],
    ),
  ).current;
  return (
    key && (
      <Text variant="mono" tone="soft">{`Key: ${formatSoundKey(key)}`}</Text>
    )
  );
}
