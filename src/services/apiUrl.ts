/** Returns the API's address without a trailing slash. Throws unless it uses HTTPS. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  const address = apiUrl?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https:\/\/[^\s/]\S*$/i.test(address)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address; received "${apiUrl ?? ''}"`);
  }
  return address;
}
