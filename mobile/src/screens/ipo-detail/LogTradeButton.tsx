import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/routes';

interface LogTradeButtonProps {
  ipoId: string;
  style?: StyleProp<ViewStyle>;
}

export function LogTradeButton({ ipoId, style }: LogTradeButtonProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Log trade"
      variant="secondary"
      onPress={() => navigation.navigate('TradeEditor', { ipoId })}
      style={style}
    />
  );
}
