/** Android hands a `geo:` link to whichever map app the driver chose. iOS opens Maps for a link to its site. */
export const mapLink = (address, { isAndroid }) =>
  `${isAndroid ? 'geo:0,0?q=' : 'https://maps.apple.com/?daddr='}${encodeURIComponent(address)}`;
