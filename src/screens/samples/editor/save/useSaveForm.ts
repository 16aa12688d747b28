import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useConnection } from '../../../../hooks/useConnection';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useSubmission } from '../../../../hooks/useSubmission';
import { getMemoryShortfall } from '../../../../music/memory';
import { getPcmSize } from '../../../../music/processing/operations';
import type { EditableSound } from '../../../../music/sampleEdit/SampleEdit';
import { describeUnitLimit } from '../../../../music/sampleEdit/unitLimits';
import {
  createSaveProgress,
  type Destination,
  type SaveResult,
} from '../../../../state/sampleEditor/SaveRequest';
import {
  saveSounds,
  selectEditorTarget,
} from '../../../../state/sampleEditor/saveSounds';
import { selectLibraryProjects } from '../../../../state/samples/selectors';
import { formatSize } from '../../../../text/quantities';
import type { Failure } from '../../../../types/errors';
import {
  createSaveForm,
  hasZones,
  listDestinations,
  listSubjectFormats,
  type SaveForm,
  type SaveSubject,
} from './saveForm';

interface SaveFormControls {
  form: SaveForm;
  destinations: Destination[];
  destination: Destination;
  /** Why `destination` cannot take the sounds, in the user's words. */
  problem: string | null;
  isBusy: boolean;
  failure: Failure | null;
  changeForm(changes: Partial<SaveForm>): void;
  save(destination: Destination): void;
}

export function useSaveForm(
  subject: SaveSubject,
  onSaved: (result: SaveResult) => void,
): SaveFormControls {
  const dispatch = useAppDispatch();
  const { unit } = useConnection();
  const target = useAppSelector(selectEditorTarget, shallowEqual);
  const projects = useAppSelector(selectLibraryProjects);
  const { isBusy, failure, submit } = useSubmission();
  const [form, setForm] = useState(() =>
    createSaveForm(subject, unit, projects),
  );
  const [progress, setProgress] = useState(createSaveProgress);
  const [submittedForm, setSubmittedForm] = useState<SaveForm | null>(null);
  const destinations = listDestinations(subject, form);
  const destination =
    destinations.find(({ kind }) => kind === form.kind) ?? destinations[0];

  const formats = listSubjectFormats(subject);

  function describeLimit(): string | null {
    const [limit = null] = formats.flatMap(
      format => describeUnitLimit(format, hasZones(subject), target) ?? [],
    );
    return destination.kind === 'files' ? null : limit;
  }

  function describeMemoryShortfall(): string | null {
    // A Replace frees memory first, and a retry may have used some already. Their workflows check it.
    const isNewUpload =
      submittedForm !== form && (form.kind === 'slots' || form.kind === 'pads');
    const shortfall =
      unit && isNewUpload
        ? getMemoryShortfall(formats.map(getPcmSize), unit.freeBytes)
        : 0;
    return shortfall > 0
      ? `This needs ${formatSize(shortfall)} more memory than the sampler has free. Crop it, make it mono or repitch it.`
      : null;
  }

  function listNamedSounds(): readonly EditableSound[] {
    const { sounds } = subject;
    return sounds.length === 1 ? [{ ...sounds[0], name: form.name }] : sounds;
  }

  return {
    form,
    destinations,
    destination,
    problem: describeLimit() ?? describeMemoryShortfall(),
    isBusy,
    failure: submittedForm === form ? failure : null,
    changeForm(changes) {
      setForm({ ...form, ...changes });
      setProgress(createSaveProgress());
    },
    save(chosen) {
      setSubmittedForm(form);
      submit(async () => {
        const result = await dispatch(
          saveSounds(
            {
              sounds: listNamedSounds(),
              format: subject.format,
              destination: chosen,
            },
            progress,
          ),
        );
        onSaved(result);
      });
    },
  };
}
