import type { LicenseId } from './licenseNotices';

export interface Credit {
  name: string;
  license: LicenseId;
  copyright: string;
}

export const ART_CREDITS: Credit[] = [
  { name: 'Fluent Emoji', license: 'MIT', copyright: 'Microsoft Corporation' },
  { name: 'Fredoka', license: 'OFL-1.1', copyright: '2016 The Fredoka Project Authors' },
  { name: 'Lucide', license: 'ISC', copyright: '2026 Lucide Icons and Contributors' },
  { name: 'Feather', license: 'MIT', copyright: '2013-present Cole Bemis' },
];

export const LIBRARY_CREDITS: Credit[] = [
  { name: 'Actions Sheet', license: 'MIT', copyright: '2020 Ammar Ahmed' },
  { name: 'colord', license: 'MIT', copyright: '2020 Vlad Shilov' },
  { name: 'date-fns', license: 'MIT', copyright: '2021 Sasha Koss and Lesha Koss' },
  { name: 'Expo', license: 'MIT', copyright: '2015-present 650 Industries, Inc.' },
  { name: 'Firebase', license: 'Apache-2.0', copyright: 'Google LLC' },
  { name: 'Gesture Handler', license: 'MIT', copyright: '2016 Software Mansion' },
  { name: 'Image Picker', license: 'MIT', copyright: '2015-present Facebook, Inc.' },
  { name: 'Keyboard Controller', license: 'MIT', copyright: '2021 Kiryl Ziusko' },
  { name: 'Linkify', license: 'MIT', copyright: '2024 Nick Frasser' },
  { name: 'LobeHub Fluent Emoji', license: 'MIT', copyright: '2023 LobeHub' },
  { name: 'NetInfo', license: 'MIT', copyright: '2015-present Facebook, Inc.' },
  { name: 'Notifee', license: 'Apache-2.0', copyright: '2016-present Invertase Limited' },
  { name: 'Obscenity', license: 'MIT', copyright: '2025 Joseph Liu' },
  { name: 'Permissions', license: 'MIT', copyright: '2019 Mathieu Acthernoene' },
  { name: 'Portal', license: 'MIT', copyright: '2020 Mo Gorhom' },
  { name: 'React', license: 'MIT', copyright: 'Meta Platforms, Inc. and affiliates' },
  { name: 'React Hook Form', license: 'MIT', copyright: '2019-present Beier (Bill) Luo' },
  { name: 'React Native', license: 'MIT', copyright: 'Meta Platforms, Inc. and affiliates' },
  {
    name: 'React Native FS',
    license: 'MIT',
    copyright: '2023-2026 Dr. Sergey Pogodin, 2015 Johannes Lumpe',
  },
  {
    name: 'React Native Share',
    license: 'MIT',
    copyright: '2015 Esteban Fuentealba, Mateus Andrade, Mike Hardy, João Marins',
  },
  { name: 'React Native SVG', license: 'MIT', copyright: '2015-2016 Horcrux' },
  { name: 'React Navigation', license: 'MIT', copyright: '2017 React Navigation Contributors' },
  { name: 'React Redux', license: 'MIT', copyright: '2015-present Dan Abramov' },
  { name: 'Reanimated', license: 'MIT', copyright: '2016 Software Mansion' },
  { name: 'Redux Toolkit', license: 'MIT', copyright: '2018 Mark Erikson' },
  { name: 'Safe Area Context', license: 'MIT', copyright: '2019 Th3rd Wave' },
  { name: 'Screens', license: 'MIT', copyright: '2018 Software Mansion' },
  { name: 'svg-path-bbox', license: 'BSD-3-Clause', copyright: '2020-2024 Álvaro Mondéjar Rubio' },
  { name: 'svgpath', license: 'MIT', copyright: '2013-2015 Vitaly Puzrin' },
  { name: 'unicode-emoji-json', license: 'MIT', copyright: '2019 Mu-An Chiou' },
  { name: 'uuid', license: 'MIT', copyright: '2010-2020 Robert Kieffer and other contributors' },
  { name: 'View Shot', license: 'MIT', copyright: '2016 Gaëtan Renaudeau' },
];
