import { CompactEncrypt, compactDecrypt } from 'jose';

export function encryptText(text: string, secretKey: Uint8Array): Promise<string> {
  return new CompactEncrypt(new TextEncoder().encode(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(secretKey);
}

export async function decryptText(encryptedText: string, secretKey: Uint8Array): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedText, secretKey);
  return new TextDecoder().decode(plaintext);
}
