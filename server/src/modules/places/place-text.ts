import {
  MAX_PLACE_FORMATTED_LENGTH,
  MAX_PLACE_LABEL_LENGTH,
  type Place,
} from '../../domain/index.ts';

type PlaceText = Pick<Place, 'label' | 'formatted'>;

/** Joins the distinct `parts` that add something to `label` into a place's `formatted` text. */
export function formatSecondLine(
  label: string,
  parts: (string | undefined)[],
): string {
  return [...new Set(parts)].filter(part => part && part !== label).join(', ');
}

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${text.slice(0, maxLength - 1).toWellFormed()}…`
    : text;
}

/** Applies the API's limits, so that the app can send any result back as a destination. */
export function limitPlaceText({ label, formatted }: PlaceText): PlaceText {
  return {
    label: truncateText(label, MAX_PLACE_LABEL_LENGTH),
    formatted: truncateText(formatted, MAX_PLACE_FORMATTED_LENGTH),
  };
}
