import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

/** The advance of every Geist Mono character, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.6;

/** Returns the unscaled width of the longest of `figures`, which aligns a column across rows. */
export function getFigureWidth(figures: readonly string[], variant: TextVariant): number {
  const { fontSize = 0 } = TEXT_VARIANTS[variant];
  const maxLength = Math.max(...figures.map((figure) => figure.length));
  return Math.ceil(maxLength * fontSize * CHARACTER_WIDTH_EM);
}
