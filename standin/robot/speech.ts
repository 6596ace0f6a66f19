/** What the stand-in says at each talkativeness. Text in other languages is model-translated. */
import { EXTRA_LANGUAGES } from './extraLanguages';

type Script = { curt: string; hello: string; more: [string, string, string] };

const ENGLISH: Script = {
  curt: 'Yes?',
  hello: 'Hello!',
  more: [
    ' Where are we going today?',
    ' It’s {name}, and I can find some music for the way.',
    ' Or a joke? I have been saving one about roundabouts all morning.',
  ],
};

const SCRIPTS: Record<string, Script> = {
  en: ENGLISH,
  zh: {
    curt: '嗯？',
    hello: '你好！',
    more: [
      '我们今天去哪儿？',
      '我是 {name}，可以为你找点路上听的音乐。',
      '要不听个笑话？我有个关于环岛的，憋了一早上了。',
    ],
  },
  es: {
    curt: '¿Sí?',
    hello: '¡Hola!',
    more: [
      ' ¿Adónde vamos hoy?',
      ' Soy {name} y puedo buscar música para el camino.',
      ' ¿O un chiste? Llevo toda la mañana guardando uno sobre rotondas.',
    ],
  },
  de: {
    curt: 'Ja?',
    hello: 'Hallo!',
    more: [
      ' Wohin fahren wir heute?',
      ' Hier ist {name}, ich kann Musik für unterwegs suchen.',
      ' Oder lieber einen Witz? Ich hebe mir seit heute früh einen über Kreisverkehre auf.',
    ],
  },
};

function scriptFor(language: string): Script {
  const [primary = ''] = language.toLowerCase().split(/[-_]/);
  const greeting = EXTRA_LANGUAGES[primary]?.greeting;
  return greeting
    ? { curt: `${greeting}.`, hello: `${greeting}!`, more: ENGLISH.more }
    : (SCRIPTS[primary] ?? ENGLISH);
}

export function spokenLine(voiceName: string, language: string, talkativeness: number): string {
  const { curt, hello, more } = scriptFor(language);
  if (talkativeness === 1) {
    return curt;
  }
  return [hello, ...more.slice(0, talkativeness - 2)].join('').replace('{name}', voiceName);
}
