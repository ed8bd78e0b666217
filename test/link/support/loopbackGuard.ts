import { networkInterfaces } from 'node:os';

/** Link multicasts on every interface that is up, and would change the tempo of real sessions. */
export function assertLoopbackOnly(interfaceNames = Object.keys(networkInterfaces())) {
  const otherNames = interfaceNames.filter((name) => name !== 'lo');
  if (otherNames.length === 0) return;
  throw new Error(
    `Refusing to start Link with interface ${otherNames.join(', ')} up. Use npm run test:link.`,
  );
}
