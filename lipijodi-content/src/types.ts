export const SCRIPT_IDS = ['deva', 'beng', 'guru', 'gujr', 'taml', 'telu', 'knda', 'mlym'] as const;
export type ScriptId = (typeof SCRIPT_IDS)[number];

export const CATEGORIES = ['vowel', 'vowelSign', 'consonant', 'mark'] as const;
export type Category = (typeof CATEGORIES)[number];

/** A row of the chart, such as `kha` or `sign-aa`. Stored cards refer to these, so none may change. */
export type PhonemeId = string;

export interface Script {
  id: ScriptId;
  name: string;
  ownName: string;
  /** Languages that people look for it under; empty when the script's name says it all. */
  languages: readonly string[];
  /** Its first vowel, which stands for the script on a tile. */
  sample: string;
  unicodeBase: number;
  ttsLocale: string;
  /** Other locales whose voices read this script, best first. */
  fallbackTtsLocales: readonly string[];
}

export interface Phoneme {
  id: PhonemeId;
  category: Category;
  order: number;
  label: string;
}

export interface Letter {
  id: string;
  scriptId: ScriptId;
  phonemeId: PhonemeId;
  /** The bare letter or sign, with no carrier. */
  glyph: string;
  /** Ids of the Letters it is easily taken for, closest first. */
  lookAlikes: readonly string[];
}

/** The same thing written in both scripts, ready to show. */
export interface Spelling {
  text: string;
  knownText: string;
}

/** A letter as screens show and speak it: a sign or mark sits on a consonant. */
export interface LetterFace extends Spelling {
  label: string;
}

/** A letter of the known script that looks like the target letter but sounds different. */
export interface FalseFriend {
  knownGlyph: string;
  label: string;
}

/** One letter of the target script, as a reader of the known script needs it. */
export interface ComparisonRow {
  phonemeId: PhonemeId;
  category: Category;
  /** For a sign this is its bare sound, such as "-aa"; `face.label` has the whole syllable. */
  label: string;
  glyph: string;
  knownGlyph: string;
  exact: boolean;
  nearestPhonemeId: PhonemeId | null;
  /** One sentence. Never null when the match is approximate. */
  note: string | null;
  /** Target letters it is easily taken for, closest first. */
  lookAlikes: readonly PhonemeId[];
  falseFriends: readonly FalseFriend[];
  /** On its usual carrier, as the chart shows it. */
  face: LetterFace;
}

/** A syllable that the language really writes. */
export interface Syllable {
  text: string;
  phonemeIds: readonly PhonemeId[];
  /** Where it may stand in a string of syllables. All false: it is only practised alone. */
  first: boolean;
  middle: boolean;
  last: boolean;
}

/** A joined form or irregular syllable, whose shape cannot be guessed from its parts. */
export interface JoinedForm extends Spelling {
  /** Its sound, in at most 8 characters so that it fits a tile. */
  label: string;
  phonemeIds: readonly PhonemeId[];
}

export interface Word {
  id: string;
  scriptId: ScriptId;
  text: string;
  meaning: string;
  syllableCount: number;
  /** Every distinct letter, sign and mark in it. */
  phonemeIds: readonly PhonemeId[];
}

/** A stretch of text in one script; `scriptId` is null for English, spaces and punctuation. */
export interface ScriptRun {
  text: string;
  scriptId: ScriptId | null;
}
