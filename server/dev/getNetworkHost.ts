import { networkInterfaces } from 'node:os';

/** The address at which a phone on the same network reaches this machine. */
export function getNetworkHost(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Container bridges and VPNs mostly use the other private ranges.
  const homeAddress = addresses.find((address) => address.startsWith('192.168.'));
  return process.env.PUBLIC_HOST ?? homeAddress ?? addresses[0] ?? 'localhost';
}
