import { screen, waitFor } from '@testing-library/react-native';
import { listRequests } from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';

const MESSAGE = 'The chart is hard to read.';

async function openFeedback(message = MESSAGE) {
  const app = await renderApp();
  app.navigate('Feedback');
  fillField('Your message', message);
  return app;
}

async function attachImage() {
  await pressButton(/Add a picture/);
  await screen.findByText('Picture attached');
}

async function sendAndGetBody(app) {
  await pressButton('Send');
  await screen.findByRole('heading', { name: 'Thank you' });
  return listRequests(app, 'POST /feedback')[0].body;
}

test('sends the message', async () => {
  const app = await openFeedback();

  expect(await sendAndGetBody(app)).toContain(MESSAGE);
});

test('sends the picked image as a JPEG', async () => {
  const app = await openFeedback();
  const resizeImage = jest.spyOn(app.services.imageResizer, 'resizeImage');

  await attachImage();

  expect(resizeImage.mock.lastCall[1].format).toBe('jpeg');
  expect(await sendAndGetBody(app)).toContain('filename="picture.jpg"');
});

test('does not send a removed image', async () => {
  const app = await openFeedback();
  await attachImage();

  await pressButton('Remove picture');

  expect(await sendAndGetBody(app)).not.toContain('attachment');
});

test('deletes the resized file when the screen closes', async () => {
  const app = await openFeedback();
  const { files } = app.services;
  await attachImage();
  await sendAndGetBody(app);

  await pressButton('Done');

  await waitFor(async () =>
    expect(await files.listFiles(files.cacheDirectory)).toEqual([]),
  );
});

test('the message can still be sent after a failed resize', async () => {
  const app = await openFeedback();
  app.setSwitches({ imageResize: 'fail' });

  await pressButton(/Add a picture/);

  await screen.findByText(/Couldn't use that picture/);
  expect(await sendAndGetBody(app)).toContain(MESSAGE);
});

test('refuses a blank message', async () => {
  await openFeedback(' \n');

  await pressButton('Send');

  expect(screen.getByText('Write a message first.')).toBeOnTheScreen();
});

test('a failed request keeps the message and the image', async () => {
  const app = await openFeedback();
  await attachImage();
  app.accountsServer.setFailure('rate_limited');

  await pressButton('Send');

  await screen.findByText(/Too many tries/);
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(MESSAGE);
  expect(screen.getByText('Picture attached')).toBeOnTheScreen();
});

test('leaving with an unsent message requires a confirmation', async () => {
  await openFeedback();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
