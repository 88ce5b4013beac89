import { translate } from '@/i18n';

/** The origin of a typed address or a pasted link. Throws an error that is ready to show. */
export function readServerAddress(typed: string, allowsPlainHttp: boolean): string {
  const url = parse(typed.trim());
  if (!url) throw new Error(translate('shell.badAddress'));
  if (url.protocol === 'http:' && !allowsPlainHttp) throw new Error(translate('shell.httpsOnly'));
  return url.origin;
}

function parse(address: string): URL | undefined {
  try {
    const url = new URL(address.includes('://') ? address : `https://${address}`);
    const isWebAddress = /^https?:$/.test(url.protocol) && /^[\w.:[\]-]+$/.test(url.hostname);
    return isWebAddress && url.username === '' ? url : undefined;
  } catch {
    return undefined;
  }
}
