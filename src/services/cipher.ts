import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** AES-256-GCM over text. Keys and ciphertexts are base64. A failed decryption rejects. */
export type Cipher = {
  generateKey(): Promise<string>;
  encryptText(key: string, plaintext: string): Promise<string>;
  decryptText(key: string, ciphertext: string): Promise<string>;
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
};
