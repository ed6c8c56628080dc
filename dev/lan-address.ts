import type { NetworkInterfaceInfo } from 'node:os';

// Containers, virtual machines and VPNs have addresses that a phone on the Wi-Fi cannot reach.
const VIRTUAL_INTERFACE =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|tailscale|zt)/i;

type Interfaces = NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal'>[]>;

/** This machine's address on the local network, or localhost when it is on none. */
export function lanAddress(interfaces: Interfaces): string {
  const reachable = Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(
      ({ address, family, internal }) =>
        family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    );
  return reachable?.address ?? 'localhost';
}
