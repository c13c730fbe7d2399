/** The width and height of the square that `BRAND_MARK_PATH` is drawn in. */
export const BRAND_MARK_SIZE = 100;

/** A book with a rising stack of lots cut out of its cover. Fill it with the even-odd rule. */
export const BRAND_MARK_PATH = [
  // Cover and spine
  'M24 0H85a7 7 0 0 1 7 7V72a5 5 0 0 1-5 5H24a8 8 0 0 0 0 16H88.5a3.5 3.5 0 0 1 0 7H24A16 16 0 0 1 8 84V16A16 16 0 0 1 24 0Z',
  // Pages
  'M25 82.75H84a2.25 2.25 0 0 1 0 4.5H25a2.25 2.25 0 0 1 0-4.5Z',
  // Lots
  ...['65 12', '46 31', '65 31', '27 50', '46 50', '65 50'].map(
    (start) => `M${start}h9a3 3 0 0 1 3 3v9a3 3 0 0 1-3 3h-9a3 3 0 0 1-3-3v-9a3 3 0 0 1 3-3Z`,
  ),
].join('');

/** The app icon is the same in both themes: the mark on a vertical gradient. */
export const BRAND_ICON_COLORS = { mark: '#ffffff', top: '#6a89fa', bottom: '#3a52c8' };
