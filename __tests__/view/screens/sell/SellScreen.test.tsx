import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createAccount, createItemDetail } from '../../../support/fixtures';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  setOnline,
  user,
} from '../../../support/renderApp';

const SUGGESTION = {
  category: 'clothing',
  itemType: 'dress',
  brand: 'Monsoon',
  parcelSize: 'small',
};

function acceptUploads() {
  let uploadCount = 0;
  mockApi
    .onPost('/media')
    .reply(() => [201, { url: `upload-${++uploadCount}` }]);
}

async function addPhoto() {
  await pressButton('Add photos');
  await pressButton('Choose from gallery');
}

async function typeTitle(title = 'Monsoon sundress') {
  mockApi.onPost('/listing-suggestions').reply(200, SUGGESTION);
  await user.paste(screen.getByLabelText('Title'), title);
  await advanceTime(400);
  await advanceTime();
}

async function fillListing() {
  acceptUploads();
  const app = await renderScreen('Sell');
  await addPhoto();
  await typeTitle();
  await user.paste(screen.getByLabelText('Price'), '£12');

  return app;
}

describe('publishing', () => {
  test('a photo, a title and a price are enough', async () => {
    await fillListing();

    await pressButton('Publish');

    expect(getRequestBodies('post', '/items')).toMatchObject([
      {
        ...SUGGESTION,
        title: 'Monsoon sundress',
        priceMinor: 1200,
        photoUrls: ['upload-1'],
      },
    ]);
  });

  test('an empty form names each missing field', async () => {
    await renderScreen('Sell');

    await pressButton('Publish');

    expect(screen.getAllByRole('alert')).toHaveLength(5);
  });

  test('a retry reuses the idempotency key', async () => {
    mockApi.onPost('/items').timeout();
    await fillListing();

    await pressButton('Publish');
    await pressButton('Publish');

    const [first, second] = mockApi.history.post.filter(
      request => request.url === '/items',
    );
    expect(second.headers['idempotency-key']).toBe(
      first.headers['idempotency-key'],
    );
  });

  test('a price changed after a lost response reaches the published item', async () => {
    mockApi.onPost('/items').timeoutOnce();
    mockApi
      .onPost('/items')
      .reply(201, createItemDetail({ availableActions: ['edit'] }));
    await fillListing();
    await pressButton('Publish');

    await user.paste(screen.getByLabelText('Price'), '15');
    await pressButton('Publish');

    expect(getRequestBodies('patch', '/items/10')).toMatchObject([
      { priceMinor: 1500 },
    ]);
  });

  test('an expired upload is sent again', async () => {
    mockApi
      .onPost('/items')
      .replyOnce(400, { code: 'photo_not_found', message: 'Expired.' });
    await fillListing();

    await pressButton('Publish');

    expect(getRequestBodies('post', '/items').at(-1).photoUrls).toEqual([
      'upload-2',
    ]);
  });

  test("the draft's photos are deleted once it is published", async () => {
    mockApi.onPost('/items').reply(201, createItemDetail());
    const { services } = await fillListing();

    await pressButton('Publish');

    expect(services.photoStorage.deletePhoto).toHaveBeenCalledWith(
      'photo-1.jpg',
    );
  });

  test('is disabled offline', async () => {
    await renderScreen('Sell');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });
});

describe('photos', () => {
  test('a denied camera offers the gallery', async () => {
    const { services } = await renderScreen('Sell');
    services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Add photos');
    await pressButton('Take a photo');

    expect(
      screen.getByText(/Choose from your gallery instead/),
    ).toBeOnTheScreen();
  });

  test('a later photo can become the cover', async () => {
    await fillListing();
    await addPhoto();

    await pressButton('Photo 2');
    await pressButton('Make it the cover');
    await pressButton('Publish');

    expect(getRequestBodies('post', '/items')[0].photoUrls).toEqual([
      'upload-2',
      'upload-1',
    ]);
  });

  test('a network failure is retried', async () => {
    mockApi.onPost('/media').networkErrorOnce();
    acceptUploads();
    await renderScreen('Sell');

    await addPhoto();
    await advanceTime(2000);

    expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  test('a refused photo is not retried', async () => {
    mockApi
      .onPost('/media')
      .reply(415, { code: 'unsupported_photo', message: 'Unreadable.' });
    await renderScreen('Sell');

    await addPhoto();
    await advanceTime(10_000);

    expect(
      mockApi.history.post.filter(request => request.url === '/media'),
    ).toHaveLength(1);
  });
});

test('a suggestion never overwrites what the seller chose', async () => {
  await renderScreen('Sell');
  await user.press(screen.getByRole('radio', { name: /Large/ }));

  await typeTitle();

  expect(screen.getByRole('radio', { name: /Large/ })).toBeChecked();
});

describe('drafts', () => {
  async function restartWithDraft(options?) {
    await renderScreen('Sell');
    await typeTitle('Half-written');
    screen.unmount();
    await renderScreen('Sell', undefined, options);
  }

  test('a draft survives a restart', async () => {
    await restartWithDraft();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half-written');
  });

  test('a draft is hidden from another user', async () => {
    await restartWithDraft({ account: createAccount({ id: '7' }) });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});
