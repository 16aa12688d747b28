import FileMusic from 'lucide-react-native/icons/file-music';
import type { ReactElement, ReactNode } from 'react';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useAppDispatch } from '../../../hooks/useStore';
import { hasRecordedEvents } from '../../../music/backup';
import { exportMidi } from '../../../state/bounce/thunks';
import type { Stem } from '../../../storage/BounceRecord';
import type { BounceParams } from '../../navigation/routes';
import type { BounceSource } from '../BounceSource';
import { formatPadSounds } from '../bounceText';
import { BounceFooter } from './BounceFooter';
import { BounceLayout } from './BounceLayout';
import { MethodSection } from './MethodSection';
import { OptionsSection } from './OptionsSection';
import { PadNotices } from './PadNotices';
import { PassagePicker } from './PassagePicker';
import { StemPreview } from './StemPreview';
import { TargetPicker } from './TargetPicker';
import { useBounceForm } from './useBounceForm';
import { useBounceRunner } from './useBounceRunner';

interface Props {
  source: BounceSource;
  params: BounceParams;
  /** Names the source, above the form. */
  sourceRow: ReactNode;
}

export function BounceForm({ source, params, sourceRow }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const form = useBounceForm(source, params);
  const runner = useBounceRunner();
  const { score, options } = form.request;
  const describeMixdown = ({ pads }: Stem): string =>
    formatPadSounds(
      score,
      form.usage.renderablePads.filter(id => pads.includes(id)),
    );
  return (
    <BounceLayout
      preview={
        <StemPreview stems={form.stems} describeMixdown={describeMixdown} />
      }
      footer={
        <BounceFooter
          form={form}
          runner={runner}
          stagedEditCount={source.stagedEditCount}
        />
      }
    >
      {sourceRow}
      <PassagePicker
        score={score}
        onChange={passage => form.select({ passage })}
      />
      <PadNotices form={form} />
      <TargetPicker
        value={options.target}
        onChange={target => form.select({ target })}
      />
      <MethodSection form={form} />
      <OptionsSection form={form} stagedEditCount={source.stagedEditCount} />
      <RowGroup>
        <Row
          icon={FileMusic}
          title="Export MIDI"
          detail="Just the notes and automation"
          disabled={!hasRecordedEvents(score.project)}
          onPress={() => dispatch(exportMidi(score))}
        />
      </RowGroup>
    </BounceLayout>
  );
}
