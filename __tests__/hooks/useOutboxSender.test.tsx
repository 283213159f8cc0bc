import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  createMessage,
  getSentFrames,
  renderChat,
} from '../support/chatFixtures';
import {
  advanceTime,
  mockApi,
  pressButton,
  renderApp,
  setOnline,
  user,
} from '../support/renderApp';

async function sendText(text) {
  await user.paste(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

async function sendPhoto() {
  await pressButton('Add photos');
  await pressButton('Choose from gallery');
}

function acknowledgeFirstSend(app) {
  const [{ clientMessageId, text }] = getSentFrames(app, 'message.send');
  return app.emitFrame(
    'message.new',
    createMessage(2, { senderId: '1', clientMessageId, text }),
  );
}

function refuseFirstSend(app) {
  const [data] = getSentFrames(app, 'message.send');
  return app.emitFrame('error', {
    code: 'rate_limited',
    message: 'Try again shortly.',
    request: { type: 'message.send', data },
  });
}

test('a message appears at once as sending', async () => {
  await renderChat();

  await sendText('Hello');

  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test('an acknowledged message appears once, as sent', async () => {
  const app = await renderChat();
  await sendText('Hello');

  await acknowledgeFirstSend(app);
  await advanceTime();

  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.getByText(/^Sent /)).toBeOnTheScreen();
});

test("a message waits for the previous one's acknowledgement", async () => {
  const app = await renderChat();
  await sendText('First');
  await sendText('Second');
  expect(getSentFrames(app, 'message.send')).toMatchObject([{ text: 'First' }]);

  await acknowledgeFirstSend(app);

  expect(getSentFrames(app, 'message.send')).toMatchObject([
    { text: 'First' },
    { text: 'Second' },
  ]);
});

test('an unacknowledged message is resent with the same clientMessageId', async () => {
  const app = await renderChat();
  await sendText('Hello');

  await advanceTime(10_000);

  const [original, resend] = getSentFrames(app, 'message.send');
  expect(resend).toEqual(original);
});

test('a message written offline is sent on reconnection', async () => {
  const app = await renderChat();
  await setOnline(false);
  await sendText('Hello');

  await setOnline(true);
  await app.emitFrame('ready');

  expect(getSentFrames(app, 'message.send')).toMatchObject([{ text: 'Hello' }]);
});

test('an unsent message is sent after a restart, with the chat closed', async () => {
  const firstRun = await renderChat();
  await sendText('Hello');
  screen.unmount();

  const secondRun = await renderApp();

  expect(getSentFrames(secondRun, 'message.send')).toEqual(
    getSentFrames(firstRun, 'message.send'),
  );
});

test('a refused message shows the reason', async () => {
  const app = await renderChat();
  await sendText('Hello');
  await refuseFirstSend(app);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Not sent. Try again shortly.',
  );
});

test('a refused message can be sent again', async () => {
  const app = await renderChat();
  await sendText('Hello');
  await refuseFirstSend(app);

  await pressButton('Retry');

  expect(getSentFrames(app, 'message.send')).toHaveLength(2);
});

test('a refused message does not hold up the next one', async () => {
  const app = await renderChat();
  await sendText('First');
  await sendText('Second');

  await refuseFirstSend(app);

  expect(getSentFrames(app, 'message.send').at(-1)).toMatchObject({
    text: 'Second',
  });
});

test('a photo is uploaded and then sent by its URL', async () => {
  mockApi
    .onPost('/media')
    .reply(201, { url: 'https://api.test/media/message/1' });
  const app = await renderChat();

  await sendPhoto();

  expect(getSentFrames(app, 'message.send')).toMatchObject([
    { photoUrl: 'https://api.test/media/message/1' },
  ]);
});

test('deleting a refused photo deletes its file', async () => {
  mockApi
    .onPost('/media')
    .reply(400, { code: 'invalid_photo', message: 'Use a JPEG.' });
  const { services } = await renderChat();
  await sendPhoto();

  await pressButton('Delete');

  expect(services.photoStorage.deletePhoto).toHaveBeenCalledWith('photo-1.jpg');
});
