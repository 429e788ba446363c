import ipaddr from 'ipaddr.js';

/** An IPv4 address, or the /64 of an IPv6 one: a single subscriber has all of that. */
export function toNetwork(given = ''): string {
  // Some proxies forward the port too.
  const bare = given.replace(/^\[(.*)\].*|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(bare)) return '';
  const address = ipaddr.process(bare);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** A network and the two wider blocks that hold it: an IPv4 /24 and /16, or an IPv6 /48 and /32. */
export function toNetworkBlocks(network: string): string[] {
  const separator = network.includes(':') ? ':' : '.';
  return [4, 3, 2].map((parts) => network.split(separator, parts).join(separator));
}
