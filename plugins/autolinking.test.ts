import { execFileSync } from 'node:child_process';

it.each(['apple', 'android'])('links the hardware-keys module on %s', (platform) => {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform];
  const output = execFileSync(process.execPath, [...command, '--json'], { encoding: 'utf8' });
  expect(output).toContain('HardwareKeysModule');
});
