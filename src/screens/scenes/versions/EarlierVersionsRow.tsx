import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { useEarlierVersions } from '../../../hooks/useEarlierVersions';

export function EarlierVersionsRow(): ReactElement {
  const navigation = useNavigation();
  const versionCount = useEarlierVersions().versions?.length;
  return (
    <Row
      icon={History}
      title="Earlier versions"
      detail={
        versionCount
          ? `${versionCount} saved before writing`
          : 'One is saved before every commit'
      }
      onPress={() => navigation.navigate('EarlierVersions')}
    />
  );
}
