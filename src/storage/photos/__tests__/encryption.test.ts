import { createDecipheriv } from 'node:crypto';
import { createFakePhotos } from '../../../../test/fakes/photos/fakeCamera';
import { createTestVault } from '../../../../test/support/storage/photoSupport';
import { createCipher } from '../../../services/photos/cipher';

const FRONT_FULL = { pose: 'front', size: 'full' };

test('decrypts the test vector of docs/photos.md', async () => {
  const plaintext = await createCipher(crypto).decrypt(
    new Uint8Array(32).fill(1),
    new Uint8Array(
      Buffer.from('0202020202020202020202024d868c0e0a316aaa1b98e85b3de566024ce1014f', 'hex'),
    ),
    'ironsage-photo/1/example/front/full',
  );

  expect(Buffer.from(plaintext).toString()).toBe('JPEG');
});

test('writes files that another AES-GCM implementation opens with the exported key', async () => {
  const { vault, saveSet } = await createTestVault();
  const { id } = await saveSet();
  const { envelope, files } = await vault.exportSet(id);
  const file = files['side-full.bin'];

  const decipher = createDecipheriv(
    'aes-256-gcm',
    Buffer.from(envelope.key, 'hex'),
    file.slice(0, 12),
  )
    .setAAD(Buffer.from(`ironsage-photo/1/${id}/side/full`))
    .setAuthTag(file.slice(-16));
  const plaintext = Buffer.concat([decipher.update(file.slice(12, -16)), decipher.final()]);

  expect(plaintext).toEqual(Buffer.from(createFakePhotos().side.images.full));
});

test('uses a new key for each set and a new nonce for each file', async () => {
  const { vault, services, saveSet } = await createTestVault();
  const first = await vault.exportSet((await saveSet()).id);
  const second = await vault.exportSet((await saveSet()).id);
  const nonces = [...services.photoFileStore.files.values()].map(file => file.slice(0, 12).join());

  expect(first.envelope.key).not.toBe(second.envelope.key);
  expect(new Set(nonces).size).toBe(12);
});

test('reads no file while locked', async () => {
  const { vault, services, saveSet } = await createTestVault();

  expect(await vault.loadImage(await saveSet(), FRONT_FULL)).toEqual({ status: 'locked' });
  expect(services.photoFileStore.readPaths).toEqual([]);
});

test('disposes an image whose decoding ends after the lock', async () => {
  const { vault, services, saveSet } = await createTestVault();
  const { decodeImage } = services;
  services.decodeImage = jpeg => decodeImage(jpeg).finally(vault.lock);
  vault.unlock();

  expect(await vault.loadImage(await saveSet(), FRONT_FULL)).toEqual({ status: 'locked' });
  expect(services.decodedImages).toMatchObject([{ isDisposed: true }]);
});

test.each([
  ['a changed nonce byte', ({ file }) => file.with(0, file[0] + 1)],
  ['a changed ciphertext byte', ({ file }) => file.with(20, file[20] + 1)],
  ['a changed tag byte', ({ file }) => file.with(-1, file.at(-1) + 1)],
  ['no content', () => new Uint8Array()],
  ['no file', () => undefined],
  ['the file of another pose', ({ files, set }) => files.get(`${set.id}/side-full.bin`)],
  ['the file of another size', ({ files, set }) => files.get(`${set.id}/front-thumbnail.bin`)],
  ['the file of another set', ({ files, otherSet }) => files.get(`${otherSet.id}/front-full.bin`)],
])('reports one damaged image for %s', async (_name, getReplacement) => {
  const { services, saveSet, listUnreadableFiles } = await createTestVault();
  const set = await saveSet();
  const otherSet = await saveSet();
  const { files } = services.photoFileStore;
  const path = `${set.id}/front-full.bin`;

  files.set(path, getReplacement({ file: files.get(path), files, set, otherSet }));

  expect(await listUnreadableFiles(set)).toEqual([{ ...FRONT_FULL, status: 'damaged' }]);
});

describe('device key', () => {
  test('is not replaced when the keychain read fails', async () => {
    const { services, saveSet } = await createTestVault();
    await saveSet();
    const expectedSecrets = new Map(services.secureStore.secrets);
    jest.spyOn(services.secureStore, 'getSecret').mockRejectedValue(new Error('keychain error'));

    await expect(saveSet()).rejects.toThrow('keychain error');

    expect(services.secureStore.secrets).toEqual(expectedSecrets);
    expect(services.photoFileStore.files.size).toBe(6);
  });

  test('is read again after a keychain failure', async () => {
    const { services, saveSet, listUnreadableFiles } = await createTestVault();
    const set = await saveSet();
    services.secureStore.isAvailable = false;
    expect(await listUnreadableFiles(set)).toContainEqual({ ...FRONT_FULL, status: 'unavailable' });

    services.secureStore.isAvailable = true;

    expect(await listUnreadableFiles(set)).toEqual([]);
  });

  test('is shared by two concurrent first saves', async () => {
    const { saveSet, listUnreadableFiles } = await createTestVault();

    const sets = await Promise.all([saveSet(), saveSet()]);

    expect(await Promise.all(sets.map(listUnreadableFiles))).toEqual([[], []]);
  });

  test('is not created by viewing a set that was restored without it', async () => {
    const { services, saveSet, listUnreadableFiles } = await createTestVault();
    const set = await saveSet();
    services.secureStore.secrets.clear();

    expect(await listUnreadableFiles(set)).toContainEqual({ ...FRONT_FULL, status: 'damaged' });
    expect(services.secureStore.secrets.size).toBe(0);
  });
});
