import type { LicenseId } from './licenseNotices';

export interface Credit {
  name: string;
  license: LicenseId;
  copyright: string;
  /** The dependencies in package.json that this credit covers. */
  packageNames?: string[];
}

export const ART_CREDITS: Credit[] = [
  { name: 'Fluent Emoji', license: 'MIT', copyright: 'Microsoft Corporation' },
  { name: 'Fredoka', license: 'OFL-1.1', copyright: '2016 The Fredoka Project Authors' },
  {
    name: 'Lucide',
    license: 'ISC',
    copyright: '2026 Lucide Icons and Contributors',
    packageNames: ['lucide-react-native'],
  },
  { name: 'Feather', license: 'MIT', copyright: '2013-present Cole Bemis' },
];

export const LIBRARY_CREDITS: Credit[] = [
  {
    name: 'Actions Sheet',
    license: 'MIT',
    copyright: '2020 Ammar Ahmed',
    packageNames: ['react-native-actions-sheet'],
  },
  {
    name: 'Async Storage',
    license: 'MIT',
    copyright: 'Facebook, Inc. and its affiliates, Krzysztof Borowy and contributors',
    packageNames: ['@react-native-async-storage/async-storage'],
  },
  { name: 'colord', license: 'MIT', copyright: '2020 Vlad Shilov', packageNames: ['colord'] },
  {
    name: 'Contacts',
    license: 'MIT',
    copyright: '2016 Harry Moreno and contributors',
    packageNames: ['react-native-contacts'],
  },
  {
    name: 'date-fns',
    license: 'MIT',
    copyright: '2021 Sasha Koss and Lesha Koss',
    packageNames: ['date-fns'],
  },
  {
    name: 'Expo',
    license: 'MIT',
    copyright: '2015-present 650 Industries, Inc.',
    packageNames: [
      'expo',
      'expo-asset',
      'expo-audio',
      'expo-clipboard',
      'expo-haptics',
      'expo-image',
      'expo-image-manipulator',
      'expo-localization',
      'expo-keep-awake',
      'expo-media-library',
      'expo-notifications',
      'expo-sms',
      'expo-task-manager',
    ],
  },
  { name: 'Firebase', license: 'Apache-2.0', copyright: 'Google LLC', packageNames: ['firebase'] },
  {
    name: 'Gesture Handler',
    license: 'MIT',
    copyright: '2016 Software Mansion',
    packageNames: ['react-native-gesture-handler'],
  },
  {
    name: 'Get Random Values',
    license: 'MIT',
    copyright: '2018, 2020 Linus Unnebäck',
    packageNames: ['react-native-get-random-values'],
  },
  {
    name: 'Image Picker',
    license: 'MIT',
    copyright: '2015-present Facebook, Inc.',
    packageNames: ['react-native-image-picker'],
  },
  {
    name: 'Keyboard Controller',
    license: 'MIT',
    copyright: '2021 Kiryl Ziusko',
    packageNames: ['react-native-keyboard-controller'],
  },
  { name: 'Linkify', license: 'MIT', copyright: '2024 Nick Frasser', packageNames: ['linkifyjs'] },
  {
    name: 'LobeHub Fluent Emoji',
    license: 'MIT',
    copyright: '2023 LobeHub',
    packageNames: ['@lobehub/fluent-emoji-3d'],
  },
  {
    name: 'NetInfo',
    license: 'MIT',
    copyright: '2015-present Facebook, Inc.',
    packageNames: ['@react-native-community/netinfo'],
  },
  {
    name: 'Notifee',
    license: 'Apache-2.0',
    copyright: '2016-present Invertase Limited',
    packageNames: ['@notifee/react-native'],
  },
  { name: 'Obscenity', license: 'MIT', copyright: '2025 Joseph Liu', packageNames: ['obscenity'] },
  { name: 'p-timeout', license: 'MIT', copyright: 'Sindre Sorhus', packageNames: ['p-timeout'] },
  {
    name: 'Permissions',
    license: 'MIT',
    copyright: '2019 Mathieu Acthernoene',
    packageNames: ['react-native-permissions'],
  },
  { name: 'Portal', license: 'MIT', copyright: '2020 Mo Gorhom', packageNames: ['@gorhom/portal'] },
  { name: 'quick-lru', license: 'MIT', copyright: 'Sindre Sorhus', packageNames: ['quick-lru'] },
  {
    name: 'React',
    license: 'MIT',
    copyright: 'Meta Platforms, Inc. and affiliates',
    packageNames: ['react'],
  },
  {
    name: 'React Error Boundary',
    license: 'MIT',
    copyright: '2020 Brian Vaughn',
    packageNames: ['react-error-boundary'],
  },
  {
    name: 'React Hook Form',
    license: 'MIT',
    copyright: '2019-present Beier (Bill) Luo',
    packageNames: ['react-hook-form'],
  },
  {
    name: 'React Native',
    license: 'MIT',
    copyright: 'Meta Platforms, Inc. and affiliates',
    packageNames: ['react-native'],
  },
  {
    name: 'React Native FS',
    license: 'MIT',
    copyright: '2023-2026 Dr. Sergey Pogodin, 2015 Johannes Lumpe',
    packageNames: ['@dr.pogodin/react-native-fs'],
  },
  {
    name: 'React Native Share',
    license: 'MIT',
    copyright: '2015 Esteban Fuentealba, Mateus Andrade, Mike Hardy, João Marins',
    packageNames: ['react-native-share'],
  },
  {
    name: 'React Native SVG',
    license: 'MIT',
    copyright: '2015-2016 Horcrux',
    packageNames: ['react-native-svg'],
  },
  {
    name: 'React Navigation',
    license: 'MIT',
    copyright: '2017 React Navigation Contributors',
    packageNames: [
      '@react-navigation/bottom-tabs',
      '@react-navigation/native',
      '@react-navigation/native-stack',
    ],
  },
  {
    name: 'React Redux',
    license: 'MIT',
    copyright: '2015-present Dan Abramov',
    packageNames: ['react-redux'],
  },
  {
    name: 'Reanimated',
    license: 'MIT',
    copyright: '2016 Software Mansion',
    packageNames: ['react-native-reanimated'],
  },
  {
    name: 'Redux Toolkit',
    license: 'MIT',
    copyright: '2018 Mark Erikson',
    packageNames: ['@reduxjs/toolkit'],
  },
  {
    name: 'Safe Area Context',
    license: 'MIT',
    copyright: '2019 Th3rd Wave',
    packageNames: ['react-native-safe-area-context'],
  },
  {
    name: 'Screens',
    license: 'MIT',
    copyright: '2018 Software Mansion',
    packageNames: ['react-native-screens'],
  },
  {
    name: 'svg-path-bbox',
    license: 'BSD-3-Clause',
    copyright: '2020-2024 Álvaro Mondéjar Rubio',
    packageNames: ['svg-path-bbox'],
  },
  {
    name: 'svgpath',
    license: 'MIT',
    copyright: '2013-2015 Vitaly Puzrin',
    packageNames: ['svgpath'],
  },
  {
    name: 'toqr',
    license: 'MIT',
    copyright: 'Phil Pluckthun and 650 Industries, Inc.',
    packageNames: ['toqr'],
  },
  {
    name: 'unicode-emoji-json and emojilib',
    license: 'MIT',
    copyright: '2014, 2019 Mu-An Chiou',
    packageNames: ['unicode-emoji-json', 'emojilib'],
  },
  {
    name: 'use-latest-callback',
    license: 'MIT',
    copyright: '2023 Satyajit Sahoo',
    packageNames: ['use-latest-callback'],
  },
  {
    name: 'uuid',
    license: 'MIT',
    copyright: '2010-2020 Robert Kieffer and other contributors',
    packageNames: ['uuid'],
  },
  { name: 'Valibot', license: 'MIT', copyright: 'Fabian Hiller', packageNames: ['valibot'] },
  {
    name: 'View Shot',
    license: 'MIT',
    copyright: '2016 Gaëtan Renaudeau',
    packageNames: ['react-native-view-shot'],
  },
  {
    name: 'Worklets',
    license: 'MIT',
    copyright: '2024 Software Mansion',
    packageNames: ['react-native-worklets'],
  },
];
