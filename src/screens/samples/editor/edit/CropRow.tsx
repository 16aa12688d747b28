import CropIcon from 'lucide-react-native/icons/crop';
import type { ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { Row } from '../../../../components/Row';
import { createClip, isCropped } from '../../../../music/sampleEdit/clip';
import { formatFrames } from '../editorText';
import type { SampleEditor } from '../useSampleEditor';
import type { Crop } from './useCrop';

interface Props {
  editor: SampleEditor;
  crop: Crop;
}

function describeSelection(
  { plan, isMultiSample }: SampleEditor,
  { selection }: Crop,
): string {
  if (isMultiSample) {
    return 'Zones are cropped one by one';
  }
  if (!selection) {
    return 'Drag the S and E handles';
  }
  const { sampleRate } = plan.format;
  return `Keep ${formatFrames(selection.from, sampleRate)} to ${formatFrames(selection.to, sampleRate)}`;
}

export function CropRow({ editor, crop }: Props): ReactElement {
  const { clip } = editor.edit;
  const canUncrop = isCropped(clip) && !crop.selection && !editor.isMultiSample;
  return (
    <Row
      title="Crop"
      detail={describeSelection(editor, crop)}
      detailTone={crop.selection ? 'accent' : 'soft'}
      actions={
        canUncrop ? (
          <Button
            label="Uncrop"
            onPress={() =>
              editor.applyChanges({
                clip: createClip(clip.audio, clip.startFrame),
              })
            }
          />
        ) : (
          <Button
            label="Crop"
            icon={CropIcon}
            disabled={!crop.selection}
            onPress={crop.applyCrop}
          />
        )
      }
    />
  );
}
