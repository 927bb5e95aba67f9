import semver from 'semver';
import { expect, test } from 'vitest';
import { packages } from '../../../package-lock.json';

// npm passes over an optional package that does not fit.
test.each(['20.19.4', '22.13.0', '24.3.0', '25.0.0', '26.0.0'])(
  'installing on Node %s gives no engine warning',
  (node) => {
    const unfit = Object.entries(packages).filter(
      ([, { engines, optional }]) => !optional && engines?.node && !semver.satisfies(node, engines.node),
    );
    expect(unfit.map(([name]) => name)).toEqual([]);
  },
);
