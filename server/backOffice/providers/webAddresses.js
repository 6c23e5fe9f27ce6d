// A URL can contain "," and ";", so they separate only before a space or a scheme.
const ADDRESS_SEPARATOR = /[,;|]?\s|[,;|](?=https?:\/\/)/i;
const BARE_DOMAIN_PATTERN = /^[a-z\d-]+(\.[a-z\d-]+)*\.[a-z]{2,}(\/|$)/i;

/** Adds the scheme to an address such as "www.example.org". */
export function completeWebAddress(text) {
  return BARE_DOMAIN_PATTERN.test(text) ? `https://${text}` : text;
}

export function splitWebAddresses(text) {
  return text.split(ADDRESS_SEPARATOR).filter(Boolean).map(completeWebAddress);
}
