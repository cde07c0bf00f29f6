const METRIC_UNITS = {
  short: 'm',
  shortM: 1,
  long: 'km',
  longM: 1000,
  maxShortM: 995,
};
const US_UNITS = {
  short: 'ft',
  shortM: 0.3048,
  long: 'mi',
  longM: 1609.344,
  maxShortM: 300,
};
const UK_UNITS = {
  short: 'yd',
  shortM: 0.9144,
  long: 'mi',
  longM: 1609.344,
  maxShortM: 400,
};

function getUnits(locale: string): typeof METRIC_UNITS {
  const subtags = locale.split('-');
  if (subtags.includes('US')) {
    return US_UNITS;
  }
  return subtags.includes('GB') ? UK_UNITS : METRIC_UNITS;
}

/** "740 m" or "1.4 km", in the road units of the region of `locale`. */
export function formatDistance(
  distanceM: number,
  locale = new Intl.NumberFormat().resolvedOptions().locale,
): string {
  const units = getUnits(locale);
  if (distanceM < units.maxShortM) {
    const value = distanceM / units.shortM;
    const step = value < 100 ? 1 : 10;
    return `${(Math.round(value / step) * step).toLocaleString(locale)} ${units.short}`;
  }
  const value = distanceM / units.longM;
  const maximumFractionDigits = value < 10 ? 1 : 0;
  return `${value.toLocaleString(locale, { maximumFractionDigits })} ${units.long}`;
}
