import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useIpo } from '../../stores/storeHooks';
import { IpoDetail } from './IpoDetail';
import { MissingIpo } from './MissingIpo';

export function IpoDetailScreen({ route }: RootScreenProps<'IpoDetail'>): ReactNode {
  const { ipoId } = route.params;
  const ipo = useIpo(ipoId);
  return <Screen>{ipo ? <IpoDetail ipo={ipo} /> : <MissingIpo ipoId={ipoId} />}</Screen>;
}
