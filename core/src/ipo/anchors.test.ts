import { buildIpo } from '../../test/buildIpo';
import { listAnchorsBySize } from './anchors';

it('orders anchors largest first, with unknown shares last', () => {
  const anchors = [null, 0, 900, 4000].map((shares) => ({ name: 'Fund', shares }));

  const sortedAnchors = listAnchorsBySize(buildIpo({ anchors }));

  expect(sortedAnchors.map(({ shares }) => shares)).toEqual([4000, 900, 0, null]);
});
