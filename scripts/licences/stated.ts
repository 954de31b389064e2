/** The notices for which no installed package has a file. */

/** An SPDX id, and whose it is. */
export type Stated = [id: string, copyright: string];

const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const ANDROID = 'Copyright The Android Open Source Project';

/** npm packages that are published without their licence file. */
export const UNFILED: Record<string, Stated[]> = {
  '@react-native-community/slider': [['MIT', 'Copyright (c) 2019 callstack']],
  '@react-native/assets-registry': [['MIT', META]],
  '@react-native/js-polyfills': [
    ['MIT', META],
    ['MIT', 'Copyright Joyent, Inc. and other Node contributors.'],
  ],
  '@react-native/normalize-colors': [['MIT', META]],
  '@react-native/virtualized-lists': [['MIT', META]],
  '@react-three/fiber': [
    ['MIT', 'Copyright (c) 2019-2025 Poimandres'],
    ['MIT', META],
  ],
  brotli: [
    ['MIT', 'Copyright Devon Govett'],
    ['Apache-2.0', 'Copyright 2013 Google Inc. All Rights Reserved.'],
  ],
  dfa: [['MIT', 'Copyright Devon Govett']],
  'metro-runtime': [['MIT', META]],
  'react-native-nitro-sqlite': [['MIT', 'Copyright Margelo']],
  'victory-vendor': [['MIT', 'Copyright (c) 2015-2020 Formidable Labs.']],
};

/** Assets, and the libraries that Gradle, CocoaPods and React Native's own build bring. */
export const OUTSIDE_NPM: Record<string, Stated> = {
  'Material Design Icons': ['Apache-2.0', 'Copyright Pictogrammers'],
  'MediaPipe and its face landmark model': ['Apache-2.0', 'Copyright The MediaPipe Authors'],
  AndroidX: ['Apache-2.0', ANDROID],
  Boost: ['BSL-1.0', 'Copyright the authors of the Boost libraries'],
  'double-conversion': [
    'BSD-3-Clause',
    'Copyright 2006-2011, the V8 project authors. All rights reserved.',
  ],
  fast_float: ['MIT', 'Copyright (c) 2021 The fast_float authors'],
  fbjni: ['Apache-2.0', META],
  fmt: ['MIT', 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors'],
  Folly: ['Apache-2.0', META],
  Fresco: ['MIT', META],
  glog: ['BSD-3-Clause', 'Copyright (c) Google Inc. All rights reserved.'],
  Hermes: ['MIT', META],
  'Infer annotations': ['MIT', META],
  'javax.inject': ['Apache-2.0', 'Copyright The JSR-330 Expert Group'],
  'JSR 305 annotations': ['BSD-3-Clause', 'Copyright JSR305 expert group. All rights reserved.'],
  'Kotlin and its coroutines': ['Apache-2.0', 'Copyright JetBrains s.r.o. and contributors'],
  'Material Components for Android': ['Apache-2.0', ANDROID],
  'OkHttp and Okio': ['Apache-2.0', 'Copyright Square, Inc.'],
  SocketRocket: ['BSD-3-Clause', 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.'],
  SoLoader: ['Apache-2.0', META],
  SQLite: ['blessing', 'In the public domain'],
  Yoga: ['MIT', META],
};
