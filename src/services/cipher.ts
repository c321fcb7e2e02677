import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** The nonce and the tag that `encryptBytes` adds. */
export const CIPHER_OVERHEAD_BYTE_COUNT = 12 + 16;

/** AES-256-GCM. Keys and the ciphertexts of text are base64. A failed decryption rejects. */
export type Cipher = {
  generateKey(): Promise<string>;
  encryptText(key: string, plaintext: string): Promise<string>;
  decryptText(key: string, ciphertext: string): Promise<string>;
  encryptBytes(key: string, plaintext: Uint8Array): Promise<Uint8Array>;
  decryptBytes(key: string, ciphertext: Uint8Array): Promise<Uint8Array>;
};

export const deviceCipher: Cipher = {
  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('base64');
  },
  async encryptText(key, plaintext) {
    const bytes = new TextEncoder().encode(plaintext);
    const sealedData = await aesEncryptAsync(bytes, await AESEncryptionKey.import(key, 'base64'));
    return sealedData.combined('base64');
  },
  async decryptText(key, ciphertext) {
    const sealedData = AESSealedData.fromCombined(ciphertext);
    return new TextDecoder().decode(
      await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'base64')),
    );
  },
  async encryptBytes(key, plaintext) {
    return (await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key, 'base64'))).combined();
  },
  async decryptBytes(key, ciphertext) {
    const sealedData = AESSealedData.fromCombined(ciphertext);
    return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'base64'));
  },
};
