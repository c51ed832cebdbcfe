import { buildProfile } from '../../dev/sampleData/factories';
import { createBusinessViewModel } from './businessViewModel';

test('joins address lines after the fourth and drops empty ones', () => {
  const profile = buildProfile({
    addressText: 'a\n\nb\nc\nd\ne',
    contactLine: 'hello@example.com',
  });

  expect(createBusinessViewModel(profile, null).detailLines).toEqual([
    'a',
    'b',
    'c',
    'd, e',
    'hello@example.com',
  ]);
});

test.each([
  [512, 512, { width: 56, height: 56, position: 'beside' }],
  [128, 512, { width: 19, height: 76, position: 'beside' }],
  [512, 128, { width: 192, height: 48, position: 'above' }],
  [512, 1, { width: 200, height: 1, position: 'above' }],
])('scales a %i × %i logo to %j', (width, height, expectedLogo) => {
  const logo = { id: 'logo', width, height, pngBase64: 'AA==' };

  expect(createBusinessViewModel(buildProfile(), logo).logo).toMatchObject(
    expectedLogo,
  );
});
