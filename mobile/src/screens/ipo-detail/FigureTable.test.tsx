import { render, screen } from '@testing-library/react-native';

import { mockWindowDimensions } from '../../../test/mockWindowDimensions';
import { FigureTable } from './FigureTable';

const HEADER = { label: '₹ Cr', cells: ['FY26', 'FY25'] };
const ROWS = [{ label: 'Revenue', cells: ['1,842.6', '1,410.2'] }];

it.each([
  [1, ['₹ Cr', 'FY26', 'FY25', 'Revenue', '1,842.6', '1,410.2']],
  [1.6, ['₹ Cr', 'Revenue', 'FY26', '1,842.6', 'FY25', '1,410.2']],
])('at fontScale %d, the texts are in the order %j', (fontScale, expected) => {
  mockWindowDimensions({ width: 390, fontScale });

  render(<FigureTable header={HEADER} rows={ROWS} />);

  expect(screen.getAllByRole('text').map((text) => text.props.children)).toEqual(expected);
});
