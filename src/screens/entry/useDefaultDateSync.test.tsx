import { screen } from '@testing-library/react-native';
import { createDraftReceipt } from '../../../dev/sampleData/receiptFactories';
import { renderReceiptScreen } from '../../../dev/testing/receiptSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  returnFromBackground,
} from '../../../dev/testing/userActions';

const NEXT_MORNING = { now: '2027-03-25T07:00' };

async function expectDate(dateText) {
  await screen.findByRole('button', { name: `Date: ${dateText}` });
}

describe.each(['AddEntry', 'ReceiptEditor'])('%s, open overnight', name => {
  async function openForm() {
    const app = await renderApp();
    app.navigate(name);
    await expectDate('Today');
    return app;
  }

  it('moves to the new date if it is pristine', async () => {
    const app = await openForm();

    returnFromBackground(app, NEXT_MORNING);

    await expectDate('Today');
  });

  it('keeps its date if it has input', async () => {
    const app = await openForm();
    fillField('Amount', '4.50');

    returnFromBackground(app, NEXT_MORNING);

    await expectDate('Yesterday');
  });
});

test('Edit entry keeps the stored date overnight', async () => {
  const app = await renderApp({ entries: [{ id: 'sale' }] });
  app.navigate('EditEntry', { entryId: 'sale' });
  await expectDate('Today');

  returnFromBackground(app, NEXT_MORNING);

  await expectDate('Yesterday');
});

test("the editor of a logged sale's receipt keeps its date overnight", async () => {
  const app = await renderReceiptScreen('ReceiptEditor', createDraftReceipt);

  returnFromBackground(app, NEXT_MORNING);

  await expectDate('Yesterday');
});
