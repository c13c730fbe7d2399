import type { Ipo } from '@lotbook/core';
import type { ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useWatchItem } from '../../stores/storeHooks';
import { useWatchlistActions } from '../../stores/useWatchlistActions';
import { IconButton, type IconButtonVariant } from '../IconButton';

interface StarButtonProps {
  ipo: Ipo;
  variant?: IconButtonVariant;
}

export function StarButton({ ipo, variant }: StarButtonProps): ReactNode {
  const { haptics } = useServices();
  const watchItem = useWatchItem(ipo.id);
  const { starIpo, removeWatchItem } = useWatchlistActions();

  function toggleStar(): void {
    haptics.playSelection();
    if (watchItem) void removeWatchItem(watchItem);
    else void starIpo(ipo);
  }

  return (
    <IconButton
      icon={watchItem ? 'star' : 'star-outline'}
      color={watchItem ? 'primary' : 'textSecondary'}
      label={`${watchItem ? 'Unstar' : 'Star'} ${ipo.name}`}
      variant={variant}
      onPress={toggleStar}
    />
  );
}
