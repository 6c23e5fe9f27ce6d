const DEBUG_API_URL = 'http://localhost:3000';

/** Returns the `API_URL` build setting, without a trailing slash. */
function readApiUrl({environment, isRelease}) {
  const value = environment.API_URL?.trim() || (isRelease ? '' : DEBUG_API_URL);
  const protocols = isRelease ? ['https:'] : ['http:', 'https:'];
  const url = URL.parse(value);

  if (!protocols.includes(url?.protocol)) {
    throw new Error(
      `API_URL must be an ${protocols.join(' or ')} URL such as https://api.example.org, but it is "${value}"`,
    );
  }
  if (url.href !== url.origin + url.pathname) {
    throw new Error('API_URL must have no credentials, query or fragment');
  }
  return url.href.replace(/\/+$/, '');
}

module.exports = {readApiUrl};
