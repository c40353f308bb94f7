import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { expoCommand } from '../../../scripts/webBuild.ts';

test('H2, H3: an iOS build has a scene manifest and no push entitlement', () => {
  const [node, args, options] = expoCommand(['config', '--type', 'introspect', '--json']);
  const { ios } = JSON.parse(execFileSync(node, args, { ...options, stdio: 'pipe' }));
  expect(
    ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toHaveLength(1);
  expect(ios.entitlements ?? {}).not.toHaveProperty('aps-environment');
});
