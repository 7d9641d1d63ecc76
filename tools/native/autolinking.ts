import { existsSync } from 'node:fs';
import { z } from 'zod';
import { dependencies } from '../../package.json';
import { run } from './run';

type Platform = 'android' | 'ios';

const SOURCE_FOLDERS = { android: ['android'], ios: ['ios', 'apple'] };

/** On Android burnt calls React Native's own toast. Its Gradle file is too old to build. */
const NEVER_LINKED = { android: ['burnt'], ios: [] as string[] };

const expoModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });
const otherModulesSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });

const ask = (command: string, platform: string): unknown =>
  JSON.parse(run('expo-modules-autolinking', command, '--platform', platform, '--json'));

/** The packages that a build would link. Throws unless that is every dependency that needs it. */
export function checkAutolinking(platform: Platform): string[] {
  const { modules } = expoModulesSchema.parse(ask('resolve', platform.replace('ios', 'apple')));
  const others = otherModulesSchema.parse(ask('react-native-config', platform)).dependencies;
  const linked = new Set([...modules.map((module) => module.packageName), ...Object.keys(others)]);

  const needsLinking = (name: string) =>
    !NEVER_LINKED[platform].includes(name) &&
    SOURCE_FOLDERS[platform].some((folder) => existsSync(`node_modules/${name}/${folder}`));
  const wrong = Object.keys(dependencies).filter((name) => needsLinking(name) !== linked.has(name));
  if (wrong.length > 0)
    throw new Error(`Autolinking on ${platform} is wrong for ${wrong.join(', ')}.`);
  return [...linked];
}
