import os from 'node:os';
import getPort from 'get-port';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Containers, virtual machines and VPNs, whose addresses a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|virbr|vmnet|wg)/i;

/** Returns this machine's IPv4 address on the local network, or undefined when it has none. */
export function findLanAddress(interfaces = os.networkInterfaces()) {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Returns `preferredPort` when it is free on `host`, otherwise any free port. */
export function findFreePort({ preferredPort, host = LOOPBACK_ADDRESS } = {}) {
  return getPort({ port: preferredPort, host });
}
