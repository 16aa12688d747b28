import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import type { BackupsRoutes, LibraryTarget } from '../navigation/routes';
import { BackupDetail } from './BackupDetail';
import { KitDetail } from './kit/KitDetail';
import { useLibraryItems } from './library/useLibraryItems';
import { MidiPatternDetail } from './MidiPatternDetail';

interface Props {
  target: LibraryTarget;
}

export function LibraryDetail({ target }: Props): ReactElement {
  switch (target.kind) {
    case 'midi':
      return <MidiPatternDetail key={target.id} id={target.id} />;
    case 'kit':
      return <KitDetail key={target.id} id={target.id} />;
    case 'backup':
      return <BackupDetail key={target.id} target={target} />;
  }
}

/** Shows one item on its own screen, and returns to the list when the item is deleted. */
export function LibraryDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<BackupsRoutes, 'LibraryDetail'>): ReactElement {
  const { target } = route.params;
  const isListed = useLibraryItems().some(item => item.target.id === target.id);

  useEffect(() => {
    if (!isListed) {
      navigation.popTo('Backups');
    }
  }, [isListed, navigation]);

  return <LibraryDetail target={target} />;
}
