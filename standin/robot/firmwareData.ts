/** What the stand-in's firmware ships with. Text in other languages is model-translated. */
import { DEFAULT_FACE } from '../../protocol/catalog/faces';
import type { Capabilities, Settings } from '../../protocol/settings';

export const FACTORY_VERSION = '1.0.0';

export const CAPABILITIES: Capabilities = {
  features: ['say_talkativeness'],
  wakeWords: ['Hey Buddy', 'Hello Robot', 'OK Sunny'],
  languages: [
    { tag: 'en-US', name: 'English' },
    { tag: 'zh-CN', name: '简体中文' },
    { tag: 'es-ES', name: 'Español' },
    { tag: 'de-DE', name: 'Deutsch' },
  ],
  voices: [
    {
      id: 'nova',
      name: 'Nova',
      about: { en: 'Warm and clear', zh: '温暖清晰' },
      languages: ['en-US', 'es-ES'],
    },
    {
      id: 'pip',
      name: 'Pip',
      about: { en: 'Small, quick and cheerful', zh: '轻快活泼' },
      languages: ['en-US', 'zh-CN', 'de-DE'],
    },
    {
      id: 'atlas',
      name: 'Atlas',
      about: { en: 'Deep and unhurried', zh: '低沉从容' },
      languages: ['en-US', 'de-DE'],
    },
    {
      id: 'jade',
      name: 'Jade',
      about: { en: 'Soft and friendly', zh: '柔和亲切' },
      languages: ['zh-CN'],
    },
    {
      id: 'sol',
      name: 'Sol',
      about: { en: 'Bright and lively', zh: '明亮热情' },
      languages: ['es-ES'],
    },
  ],
};

export const DEFAULT_SETTINGS: Settings = {
  wakeWord: 'Hey Buddy',
  voiceId: 'nova',
  language: 'en-US',
  talkativeness: 3,
  speechVolume: 60,
  idleFaceId: DEFAULT_FACE.id,
  danceToMusic: false,
  volume: 40,
  speakerMode: false,
};

export const TRACKS = [
  { title: 'The Entertainer', artist: 'Scott Joplin' },
  { title: 'Clair de lune', artist: 'Claude Debussy' },
  { title: 'Gymnopédie No. 1', artist: 'Erik Satie' },
];
