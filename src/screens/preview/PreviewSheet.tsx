import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useConnection } from '../../hooks/useConnection';
import { usePreview } from '../../hooks/usePreview';
import { GroupMixerList } from './GroupMixer';
import { formatRouting, formatUnrenderedPads } from './previewText';
import { SoundCheck } from './SoundCheck';

interface Props {
  visible: boolean;
  onClose: () => void;
  /** Omits the mixer. */
  isSoundCheckOnly: boolean;
}

export function PreviewSheet({
  visible,
  onClose,
  isSoundCheckOnly,
}: Props): ReactElement {
  const { state } = usePreview();
  const { unit } = useConnection();
  const warning = formatUnrenderedPads(state);
  const soundCheck = unit && <SoundCheck unit={unit} />;
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={isSoundCheckOnly ? 'Sound check' : 'Mixer'}
      subtitle={formatRouting(state)}
      footer={
        <ButtonRow>
          <Button label="Done" variant="primary" onPress={onClose} />
        </ButtonRow>
      }
    >
      {isSoundCheckOnly ? (
        soundCheck
      ) : (
        <>
          {warning !== '' && <Notice tone="warning" message={warning} />}
          <GroupMixerList />
          {soundCheck ? (
            <Section title="Sound check">{soundCheck}</Section>
          ) : (
            <Text variant="small" tone="soft">
              The app’s effects are a likeness of the unit’s.
            </Text>
          )}
        </>
      )}
    </Sheet>
  );
}
