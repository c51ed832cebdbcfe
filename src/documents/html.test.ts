import { html } from './html';

test('escapes a string value', () => {
  expect(html`${`<a href="x">Tea & 'Cake'`}`.markup).toBe(
    '&lt;a href=&quot;x&quot;&gt;Tea &amp; &#39;Cake&#39;',
  );
});

test('inserts nested markup without escaping it again', () => {
  const children = ['&', '<'].map(text => html`<b>${text}</b>`);
  expect(html`<p>${children}</p>`.markup).toBe(
    '<p><b>&amp;</b><b>&lt;</b></p>',
  );
});

test('omits false and null but not zero', () => {
  expect(html`${false}${null}${0}`.markup).toBe('0');
});
