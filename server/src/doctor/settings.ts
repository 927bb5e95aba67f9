import type { Check, Finding } from './finding';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** Settings that are valid, yet leave members without something that they need. */
export const checkSettings: Check = ({ operatorEmail, publicUrl, trustedProxies }) => {
  const problems: Finding[] = [];
  if (!operatorEmail)
    problems.push({
      saw: 'There is no address to send new reports to.',
      remedy: 'Set OPERATOR_EMAIL to an address that you read every day. Members see it as your contact.',
    });
  const address = publicUrl ? new URL(publicUrl) : undefined;
  if (address?.protocol === 'http:' && !LOOPBACK.includes(address.hostname))
    problems.push({
      saw: 'PUBLIC_URL is plain HTTP, so passwords cross the network unprotected.',
      remedy: 'Put the server behind Caddy, and begin PUBLIC_URL with https://.',
    });
  if (address?.protocol === 'https:' && trustedProxies.length === 0)
    problems.push({
      saw: "TRUST_PROXY is not set, so all members share one network's limits on signing in.",
      remedy: "Set TRUST_PROXY to the proxy's address: 127.0.0.1 for Caddy on this machine.",
    });
  return problems.length > 0 ? problems : [{ saw: `New reports go to ${operatorEmail}.` }];
};
