// JavaScript, because metro.config.js also loads this module.

/**
 * Returns the API's address without a trailing slash. Throws unless it uses HTTPS.
 * @param {string | undefined} apiUrl
 * @returns {string}
 */
function requireHttpsUrl(apiUrl) {
  const address = apiUrl?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https:\/\/[^\s/]\S*$/i.test(address)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address; received "${apiUrl ?? ''}"`);
  }
  return address;
}

module.exports = { requireHttpsUrl };
