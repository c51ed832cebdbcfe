import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildLogo } from '../../../../dev/sampleData/factories';
import { createDraftReceipt } from '../../../../dev/sampleData/receiptFactories';
import { renderReceiptScreen } from '../../../../dev/testing/receiptSteps';
import { expectSharedFile } from '../../../../dev/testing/sharedFiles';
import { pressButton } from '../../../../dev/testing/userActions';

/** The native events that a capture waits for. Jest fires none by itself. */
const RENDER_EVENTS = {
  layout: () => fireEvent(screen.getByText('Total paid'), 'layout'),
  logo: () => fireEvent(screen.getByLabelText('Business logo'), 'load'),
  appMark: () => fireEvent(screen.getByLabelText('Salejot'), 'load'),
};

function renderDraft() {
  return renderReceiptScreen('ReceiptPreview', createDraftReceipt, {
    logo: buildLogo(),
  });
}

function fireRenderEvents(omittedName) {
  for (const [name, fireRenderEvent] of Object.entries(RENDER_EVENTS)) {
    if (name !== omittedName) {
      fireRenderEvent();
    }
  }
}

test.each(Object.keys(RENDER_EVENTS))(
  'the capture waits for the %s event',
  async eventName => {
    const app = await renderDraft();
    const captureView = jest.spyOn(app.services.viewCapture, 'captureView');
    fireRenderEvents(eventName);
    await pressButton('Share as image');
    await screen.findByText(/^2 of 3 free receipts left/);
    await act(() => new Promise(requestAnimationFrame));
    expect(captureView).not.toHaveBeenCalled();

    RENDER_EVENTS[eventName]();

    await expectSharedFile(app, 'Receipt-R-0001.png', 'image/png');
  },
);

test('the capture shows the issued number, not the previewed one', async () => {
  const app = await renderDraft();
  fireRenderEvents();
  await app.database
    .updateTable('receipt_counter')
    .set({ last_number: 6 })
    .execute();
  const { viewCapture } = app.services;
  const { captureView } = viewCapture;
  let capturedNumber;
  viewCapture.captureView = viewRef => {
    capturedNumber = screen.getByText(/^R-\d+$/).props.children;
    return captureView(viewRef);
  };

  await pressButton('Share as image');

  await waitFor(() => expect(capturedNumber).toBe('R-0007'));
});

test('Retry after a failed capture shares the same receipt as an image', async () => {
  const app = await renderDraft();
  fireRenderEvents();
  app.setSwitches({ render: 'fail' });
  await pressButton('Share as image');
  await screen.findByText(/Couldn't share the receipt/);
  app.setSwitches({ render: 'succeed' });
  fireRenderEvents();

  await pressButton('Retry');

  await expectSharedFile(app, 'Receipt-R-0001.png', 'image/png');
});
