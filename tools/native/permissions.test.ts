import { expect, test } from 'vitest';
import { mergedPermissions } from './permissions';

test("a library's permission stays unless the app removes it", () => {
  const app = '<uses-permission tools:node="remove" android:name="android.permission.INTERNET"/>';
  const library = `
    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission-sdk-23 android:maxSdkVersion="32"
      android:name="android.permission.CAMERA" />`;

  expect(mergedPermissions([app, library])).toEqual(['android.permission.CAMERA']);
});
