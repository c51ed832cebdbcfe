import { fireEvent, screen } from '@testing-library/react-native';
import type { JournalDatabase } from '../../src/db/schema';
import { renderApp, type RenderAppOptions } from './renderApp';
import { pressButton } from './userActions';

export async function addItem(
  description: string,
  quantity: string,
  unitPrice: string,
) {
  await pressButton('Add item');
  const texts = { description, quantity, 'unit price': unitPrice };
  for (const [name, text] of Object.entries(texts)) {
    const fields = screen.getAllByLabelText(new RegExp(`^Item \\d+ ${name}$`));
    fireEvent.changeText(fields.at(-1)!, text);
  }
}

export async function renderNewReceipt(options?: RenderAppOptions) {
  const app = await renderApp(options);
  app.navigate('ReceiptEditor');
  await screen.findByRole('heading', { name: 'New receipt' });
  return app;
}

/** Opens `screenName` on the sale whose id `createSale` returns. */
export async function renderReceiptScreen(
  screenName: 'ReceiptEditor' | 'ReceiptPreview',
  createSale: (database: JournalDatabase) => Promise<string>,
  options?: RenderAppOptions,
) {
  const app = await renderApp(options);
  const entryId = await createSale(app.database);
  app.navigate(screenName, { entryId });
  await screen.findByRole('button', { name: /^(Preview|Share as PDF)$/ });
  return { ...app, entryId };
}

export async function openPreview() {
  await pressButton('Preview');
  await screen.findByRole('button', { name: 'Share as PDF' });
}
