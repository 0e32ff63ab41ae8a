import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fold, matchesSearch, queryToken, searchTokens } from './text';

it('folds case, accents and spacing', () => {
  expect(fold('  Café   ÉDEN ')).toBe('cafe eden');
});

it.each([
  ['cafe ed', 'Café Éden'],
  ['EDEN', 'Café Éden'],
  ['strasse', 'Straße 9'],
  ['istanbul', 'İstanbul'],
  ['lodz', 'Łódź'],
  ['larc', 'L’Arc'],
  ["l'ar", 'L’Arc'],
  ['arc', 'L’Arc'],
  ['hop', 'Hip-hop'],
  ['клу', 'Ночной Клуб'],
  ['渋谷', 'クラブ渋谷'],
  ['womb', '渋谷WOMB'],
  ['옥타', '클럽 옥타곤'],
  ['نادي', 'نَادِي الليل'],
  ['supercalifragilisticex', 'Supercalifragilisticexpialidocious'],
])('"%s" finds %s', (query, name) => {
  expect(searchTokens(name)).toContain(queryToken(query));
  expect(matchesSearch(query, name)).toBe(true);
});

it('matches only the starts of words, and needs every typed word', () => {
  expect(matchesSearch('den', 'Café Éden')).toBe(false);
  expect(matchesSearch('cafe noir', 'Café Éden')).toBe(false);
  expect(matchesSearch('cafe noir', 'Café Éden', 'DJ Noir')).toBe(true);
});

it('has no token for a query without letters or digits', () => {
  expect(queryToken(' ?! 🎉 ')).toBeNull();
});

it('finds any text by itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 30 }), (text) => {
      const token = queryToken(text);
      fc.pre(token !== null);
      expect(searchTokens(text)).toContain(token);
      expect(matchesSearch(text, text)).toBe(true);
    }),
    { seed: 16, numRuns: 300 },
  );
});
