import { buildIpo } from '@lotbook/core/test/buildIpo';
import { screen } from '@testing-library/react-native';

import { pressByRole } from '../../../../test/appDriver';
import { renderIpoDetail } from '../../../../test/renderIpoDetail';

const ipo = buildIpo({ links: { rhp: 'https://example.com/rhp.pdf', nse: 'http://example.com' } });

it('opens a link in the browser', async () => {
  const services = await renderIpoDetail(ipo);

  await pressByRole('link', 'Prospectus (RHP)');

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith('https://example.com/rhp.pdf');
});

it('hides null and non-https links', async () => {
  await renderIpoDetail(ipo);

  expect(screen.getAllByRole('link')).toHaveLength(1);
});

it('shows an error when no browser opens the link', async () => {
  const services = await renderIpoDetail(ipo);
  services.linkOpener.openUrl.mockRejectedValue(new Error('No activity found'));

  await pressByRole('link', 'Prospectus (RHP)');

  expect(screen.getByText('Could not open this link in your browser.')).toBeOnTheScreen();
});
