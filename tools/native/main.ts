import { runCommand } from '../command';
import { checkAutolinking } from './autolinking';
import { compileBundle } from './bundle';
import { checkNoPermissions } from './permissions';

const BYTES_PER_MB = 1e6;

// As much of a native build as can be checked without Xcode or the Android SDK.
runCommand(() => {
  for (const platform of ['android', 'ios'] as const) {
    const packages = checkAutolinking(platform);
    console.log(`${platform}: links ${packages.join(', ')}`);
    if (platform === 'android') {
      checkNoPermissions(packages);
      console.log(`${platform}: no manifest leaves a permission in the release`);
    }
    const size = compileBundle(platform) / BYTES_PER_MB;
    console.log(`${platform}: the bundle compiles to ${size.toFixed(1)} MB of Hermes bytecode`);
  }
});
