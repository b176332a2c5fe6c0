import type { NetworkInterfaceInfo } from 'node:os';

export type NetworkInterfaces = NodeJS.Dict<NetworkInterfaceInfo[]>;

// Container bridges, virtual machines and VPN tunnels, which a phone on the same Wi-Fi cannot reach.
const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|tap|tun|utun|vbox|veth|virbr|virtualbox|vm|wg)/i;
const LINK_LOCAL_PREFIX = '169.254.';

/** Returns the IPv4 address at which the local network reaches this machine, or loopback if there is none. */
export function selectNetworkAddress(interfaces: NetworkInterfaces): string {
  const networkInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith(LINK_LOCAL_PREFIX));
  return networkInterface?.address ?? '127.0.0.1';
}
