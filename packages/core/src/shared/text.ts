/** Stored prefixes stop at this many characters. `matchesSearch` checks the rest of a longer word. */
const LONGEST_TOKEN = 15;

// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

// Thai, kana and Chinese characters are written without spaces, so any of them may start a word.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/;

/** Lower case without accents, for comparing and sorting: "Café Éden" is "cafe eden". */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05bd\u064b-\u0652]|\p{Cf}/gu, '')
    .replace(/[ßæœøłđðþıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

function wordsOf(text: string): string[] {
  return (
    fold(text)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? []
  );
}

/** Each word of the texts, from every place where a search may start in it. */
function wordStarts(texts: readonly string[]): string[] {
  const text = texts.join(' ');
  // "L'Arc" is found by "larc" and by "arc".
  const words = new Set([...wordsOf(text), ...wordsOf(text.replace(/['’]/g, ' '))]);
  return [...words].flatMap((word) =>
    [...word].flatMap((letter, index, letters) =>
      index === 0 || UNSPACED_SCRIPT.test(`${letters[index - 1]}${letter}`)
        ? [letters.slice(index).join('')]
        : [],
    ),
  );
}

function prefixesOf(word: string): string[] {
  const letters = [...word].slice(0, LONGEST_TOKEN);
  return letters.map((_, index) => letters.slice(0, index + 1).join(''));
}

/** The start of every word, at every length, to store for an `array-contains` query. */
export function searchTokens(...texts: string[]): string[] {
  return [...new Set(wordStarts(texts).flatMap(prefixesOf))];
}

/**
 * The one token to ask Firestore for: the longest typed word, which narrows most. Null when nothing
 * searchable was typed. Pass the results through `matchesSearch` for the other words.
 */
export function queryToken(query: string): string | null {
  const [longest = ''] = wordsOf(query).sort((a, b) => b.length - a.length);
  return prefixesOf(longest).pop() ?? null;
}

/** Whether every typed word starts some word of the texts. An empty query matches everything. */
export function matchesSearch(query: string, ...texts: string[]): boolean {
  const starts = wordStarts(texts);
  return wordsOf(query).every((typed) => starts.some((word) => word.startsWith(typed)));
}
