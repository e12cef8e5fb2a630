import type { Bytes } from '../../domain/photos/photoFile';

const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const TAG_BIT_LENGTH = 128;

interface GcmParameters {
  name: 'AES-GCM';
  iv: Bytes;
  additionalData: Bytes;
  tagLength: typeof TAG_BIT_LENGTH;
}

/** The part of WebCrypto that the cipher uses. */
interface WebCrypto<Key> {
  getRandomValues(bytes: Bytes): unknown;
  subtle: {
    importKey(
      format: 'raw',
      key: Bytes,
      algorithm: { name: 'AES-GCM' },
      isExtractable: boolean,
      usages: Array<'encrypt' | 'decrypt'>,
    ): Promise<Key>;
    encrypt(parameters: GcmParameters, key: Key, data: Bytes): Promise<ArrayBuffer>;
    decrypt(parameters: GcmParameters, key: Key, data: Bytes): Promise<ArrayBuffer>;
  };
}

/** AES-256-GCM. A sealed box is nonce ‖ ciphertext ‖ tag, as in CryptoKit. */
export interface Cipher {
  generateKey(): Bytes;
  /** `associatedData` is ASCII. */
  encrypt(key: Bytes, plaintext: Bytes, associatedData: string): Promise<Bytes>;
  /** Resolves null when authentication fails. */
  decrypt(key: Bytes, sealedBox: Bytes, associatedData: string): Promise<Bytes | null>;
}

function getParameters(nonce: Bytes, associatedData: string): GcmParameters {
  const additionalData = Uint8Array.from(associatedData, character => character.charCodeAt(0));
  return { name: 'AES-GCM', iv: nonce, additionalData, tagLength: TAG_BIT_LENGTH };
}

export function createCipher<Key>(crypto: WebCrypto<Key>): Cipher {
  function generateBytes(length: number): Bytes {
    const bytes = new Uint8Array(length);
    crypto.getRandomValues(bytes);
    return bytes;
  }

  function importKey(key: Bytes): Promise<Key> {
    return crypto.subtle.importKey('raw', key, { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']);
  }

  return {
    generateKey: () => generateBytes(KEY_LENGTH),

    async encrypt(key, plaintext, associatedData) {
      const nonce = generateBytes(NONCE_LENGTH);
      const parameters = getParameters(nonce, associatedData);
      const ciphertext = await crypto.subtle.encrypt(parameters, await importKey(key), plaintext);
      const sealedBox = new Uint8Array(NONCE_LENGTH + ciphertext.byteLength);
      sealedBox.set(nonce);
      sealedBox.set(new Uint8Array(ciphertext), NONCE_LENGTH);
      return sealedBox;
    },

    async decrypt(key, sealedBox, associatedData) {
      const parameters = getParameters(sealedBox.slice(0, NONCE_LENGTH), associatedData);
      const ciphertext = sealedBox.slice(NONCE_LENGTH);
      return crypto.subtle.decrypt(parameters, await importKey(key), ciphertext).then(
        plaintext => new Uint8Array(plaintext),
        () => null,
      );
    },
  };
}
