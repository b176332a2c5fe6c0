import { createPrivateKey, X509Certificate } from 'node:crypto';
import { accessSync, constants, readFileSync, statSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

function completesWithoutError(operation: () => unknown): boolean {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
}

export function isWritableDirectory(path: string): boolean {
  return completesWithoutError(() => accessSync(path, constants.W_OK)) && statSync(path).isDirectory();
}

export function isCertificateFile(path: string): boolean {
  return completesWithoutError(() => createSecureContext({ cert: readFileSync(path) }));
}

export function isPrivateKeyFile(path: string): boolean {
  return completesWithoutError(() => createPrivateKey(readFileSync(path)));
}

export function isKeyOfCertificate(keyPath: string, certificatePath: string): boolean {
  return new X509Certificate(readFileSync(certificatePath)).checkPrivateKey(createPrivateKey(readFileSync(keyPath)));
}
