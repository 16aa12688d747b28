import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListCell } from '../../components/ListCell';
import { LIST_PROPS } from '../../components/listProps';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { matchesQuery } from '../../text/search';
import { toFailure, type Failure } from '../../types/errors';
import type {
  CatalogSound,
  SoundCatalog,
} from '../../workflows/sounds/soundCatalogs';
import { CatalogSoundRow } from './CatalogSoundRow';

interface Props {
  catalog: SoundCatalog;
  query: string;
  onChoose: (sound: CatalogSound) => void;
}

export function SoundList({ catalog, query, onChoose }: Props): ReactElement {
  const [sounds, setSounds] = useState<CatalogSound[] | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    setFailure(null);
    catalog
      .listSounds(list => !signal.aborted && setSounds(list), signal)
      .catch(error => !signal.aborted && setFailure(toFailure(error)));
    return () => controller.abort();
  }, [catalog, attemptCount]);

  if (failure) {
    const retry = (): void => setAttemptCount(attemptCount + 1);
    return (
      <Notice
        tone="bad"
        title="These sounds could not be listed"
        message={failure.message}
        actions={[{ label: 'Retry', onPress: retry }]}
      />
    );
  }
  if (!sounds) {
    return <ProgressBar label="Listing the sounds" value={null} />;
  }
  const matches = sounds.filter(sound => matchesQuery(sound.title, query));
  return (
    <FlashList
      {...LIST_PROPS}
      data={matches}
      keyExtractor={sound => sound.id}
      renderItem={({ item, index }) => (
        <ListCell index={index} rowCount={matches.length}>
          <CatalogSoundRow sound={item} onPress={() => onChoose(item)} />
        </ListCell>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No sounds found"
          message="Try fewer words, or look somewhere else."
        />
      }
    />
  );
}
