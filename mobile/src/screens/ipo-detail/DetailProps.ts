import type { Ipo, IpoStatus } from '@lotbook/core';

/** The props of each part of Detail that depends on the status. */
export interface DetailProps {
  ipo: Ipo;
  status: IpoStatus;
}
