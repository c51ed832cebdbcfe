import { createDateFormatter } from '../dateFormat';
import { getBucketLabels, getParentLabels } from './bucketLabels';
import { createChartSeries } from './chartBuckets';

const { formatDate } = createDateFormatter({
  languageTag: 'en-US',
  regionCode: 'US',
  uses24HourClock: false,
});

function listParentLabels(start: string, end: string) {
  const series = createChartSeries(
    [],
    { start, end },
    { today: end, weekStartsOn: 1 },
  );
  return series.buckets.map(bucket =>
    getParentLabels(series, bucket, formatDate),
  );
}

it.each([
  ['day', '2027-03-24', '2027-03-24', 'Wed', '24'],
  ['week', '2027-03-15', '2027-03-21', '15–21', '15'],
  ['week', '2027-05-31', '2027-05-31', '31', '31'],
  ['month', '2027-03-01', '2027-03-31', 'Mar', 'M'],
] as const)(
  'labels the %s %s to %s as %s or %s',
  (unit, start, end, label, shortLabel) => {
    expect(getBucketLabels(unit, { start, end }, formatDate)).toEqual({
      label,
      shortLabel,
    });
  },
);

it('gives the weeks of one month no parent label', () => {
  expect(listParentLabels('2027-03-01', '2027-03-21')).toEqual([
    null,
    null,
    null,
  ]);
});

it('marks the first month of each year in a range across years', () => {
  expect(listParentLabels('2026-11-01', '2027-02-28')).toEqual([
    { label: '2026', shortLabel: '’26', isFirst: true },
    { label: '2026', shortLabel: '’26', isFirst: false },
    { label: '2027', shortLabel: '’27', isFirst: true },
    { label: '2027', shortLabel: '’27', isFirst: false },
  ]);
});
