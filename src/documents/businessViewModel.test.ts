import { buildLogo, buildProfile } from '../../dev/sampleData/factories';
import { createBusinessViewModel } from './businessViewModel';

function listDetailLines(overrides) {
  return createBusinessViewModel(buildProfile(overrides), null).detailLines;
}

test('joins address lines after the fourth', () => {
  expect(listDetailLines({ addressText: 'a\nb\nc\nd\ne' })).toEqual([
    'a',
    'b',
    'c',
    'd, e',
  ]);
});

test('drops empty address lines before it counts them', () => {
  expect(listDetailLines({ addressText: 'a\n\nb\nc\nd' })).toEqual([...'abcd']);
});

test('the contact line follows a four-line address', () => {
  const overrides = { addressText: 'a\nb\nc\nd', contactLine: 'e' };

  expect(listDetailLines(overrides)).toEqual([...'abcde']);
});

test.each([
  [512, 512, { width: 56, height: 56, position: 'beside' }],
  [128, 512, { width: 19, height: 76, position: 'beside' }],
  [512, 128, { width: 192, height: 48, position: 'above' }],
  [512, 1, { width: 200, height: 1, position: 'above' }],
])('scales a %i × %i logo to %j', (width, height, expectedLogo) => {
  const logo = { ...buildLogo(), width, height };

  expect(createBusinessViewModel(buildProfile(), logo).logo).toMatchObject(
    expectedLogo,
  );
});
