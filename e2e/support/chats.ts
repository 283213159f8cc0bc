import type { Page } from '@playwright/test';
import { fillField, pressButton } from './actions';
import { createItem, type Member } from './api';

export async function createThread(
  buyer: Member,
  seller: Member,
  itemFields = {},
) {
  const item = await createItem(seller, itemFields);
  return buyer.post('/threads', { itemId: item.id });
}

export function getMessageList(page: Page) {
  return page.getByRole('log', { name: 'Messages' });
}

export async function sendText(page: Page, text: string) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

/** Resolves once the server has stored `text`. */
export async function sendAndConfirmText(page: Page, text: string) {
  await sendText(page, text);
  await getMessageList(page)
    .getByRole('button', { name: `You: ${text}`, exact: true })
    .waitFor();
}

/** Sends `texts` over a socket of its own in `page`, far faster than the composer can. */
export function sendTextsBySocket(
  page: Page,
  apiUrl: string,
  sender: Member,
  threadId: string,
  texts: string[],
) {
  return page.evaluate(
    ({ url, token, frames }) =>
      new Promise(resolve => {
        const socket = new WebSocket(url, ['bearer', token]);
        socket.onclose = resolve;
        socket.onopen = () =>
          frames.forEach(frame => socket.send(JSON.stringify(frame)));
        socket.onmessage = event =>
          JSON.parse(event.data).type === 'pong' && socket.close();
      }),
    {
      url: `${apiUrl.replace('http', 'ws')}/ws`,
      token: sender.token,
      // The server handles frames in order, so the pong follows the last stored message.
      frames: [
        ...texts.map(text => ({
          type: 'message.send',
          data: { threadId, clientMessageId: text, text },
        })),
        { type: 'ping', data: {} },
      ],
    },
  );
}

/** The list recycles its rows, so their order on screen is not their order in the DOM. */
export function readMountedTexts(page: Page, senderName: string) {
  return getMessageList(page)
    .getByRole('button', { name: `${senderName}: ` })
    .evaluateAll(bubbles =>
      bubbles
        .sort(
          (first, second) =>
            first.getBoundingClientRect().top -
            second.getBoundingClientRect().top,
        )
        .map(bubble => bubble.textContent),
    );
}
